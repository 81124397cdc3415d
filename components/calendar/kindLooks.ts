import type { ItemKind } from '@/rules/agenda/datedItems';
import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

export const kindLooks: Record<ItemKind, { tone: Tone; icon: IconName }> = {
  birthday: { tone: 'birthday', icon: 'birthday-cake' },
  plan: { tone: 'warning', icon: 'clock-o' },
  thankYou: { tone: 'received', icon: 'envelope' },
  done: { tone: 'primary', icon: 'gift' },
};
