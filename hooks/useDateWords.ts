import { dateWordsIn } from '@/utils/dateWords';

import useLanguage from './useLanguage';

export default function useDateWords() {
  return dateWordsIn(useLanguage());
}
