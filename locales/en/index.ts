import backup from './backup.json';
import calendar from './calendar.json';
import charts from './charts.json';
import common from './common.json';
import editor from './editor.json';
import gifts from './gifts.json';
import labels from './labels.json';
import people from './people.json';
import photos from './photos.json';
import reminders from './reminders.json';
import settings from './settings.json';

export default {
  backup,
  calendar,
  charts,
  common,
  editor,
  gifts,
  labels,
  people,
  photos,
  reminders,
  settings,
};
