import { Platform } from 'react-native';

import keyValue from '@/services/device/keyValue';
import reminderScheduler from '@/services/device/reminderScheduler';
import { anId } from '@/test/support/records';

import { AndroidImportance, notificationCenter } from './mocks/expoNotifications';

const isAndroid = Platform.OS === 'android';
const inAnHour = new Date(Date.now() + 3_600_000);

const aNotice = () => ({
  id: anId(),
  title: 'Mei’s birthday',
  body: 'It’s today.',
  target: { personId: anId() },
  channelName: 'Reminders',
});

beforeEach(async () => {
  notificationCenter.reset();
  await keyValue.remove(await keyValue.keys());
});

it('answers "off" until it is allowed, and asks only when told to', async () => {
  expect(await reminderScheduler.permissionStatus()).toBe('unasked');
  expect(await reminderScheduler.schedule(aNotice(), inAnHour)).toBe('off');
  expect([notificationCenter.timesAsked, notificationCenter.pending.size]).toEqual([0, 0]);

  await reminderScheduler.askPermission('Reminders');
  expect(await reminderScheduler.permissionStatus()).toBe('granted');
  expect(await reminderScheduler.schedule(aNotice(), inAnHour)).toBe('scheduled');
});

it('is denied from the first refusal, and asks again only while the system will', async () => {
  notificationCenter.willAllow = false;
  for (let turnedOn = 0; turnedOn < 3; turnedOn++) {
    await reminderScheduler.askPermission('Reminders');
    expect(await reminderScheduler.permissionStatus()).toBe('denied');
  }
  expect(notificationCenter.timesAsked).toBe(isAndroid ? 2 : 1);
});

it('names Android’s channel in the app’s language, and notices when it is switched off', async () => {
  await reminderScheduler.askPermission('Reminders');
  await reminderScheduler.schedule({ ...aNotice(), channelName: '알림' }, inAnHour);
  const channels = [...notificationCenter.channels.values()];
  expect(channels.map(({ name }) => name)).toEqual(isAndroid ? ['알림'] : []);

  channels.forEach((channel) => (channel.importance = AndroidImportance.NONE));
  expect(await reminderScheduler.permissionStatus()).toBe(isAndroid ? 'denied' : 'granted');
});

it('replaces by id, cancels one, and cancels all', async () => {
  notificationCenter.isAllowed = true;
  const [first, second] = [aNotice(), aNotice()];
  for (const notice of [first, second, first]) await reminderScheduler.schedule(notice, inAnHour);
  await reminderScheduler.cancel(first.id);
  expect([...notificationCenter.pending.keys()]).toEqual([second.id]);
  await reminderScheduler.cancelAll();
  expect(notificationCenter.pending.size).toBe(0);
});

it('reports the tap that started the app once, then later taps that name a target', () => {
  const tap = (data) => notificationCenter.tap({ identifier: anId(), content: { data } });
  const listener = jest.fn();
  tap({ day: '2026-06-17' });
  reminderScheduler.followTaps(listener)();
  const stop = reminderScheduler.followTaps(listener);
  tap({ giftId: 'not an id' });
  tap({ day: '2026-06-18' });
  stop();
  tap({ day: '2026-06-19' });
  expect(listener.mock.calls).toEqual([[{ day: '2026-06-17' }], [{ day: '2026-06-18' }]]);
});
