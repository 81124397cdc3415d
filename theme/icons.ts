import type FontAwesome from '@expo/vector-icons/FontAwesome';

export type IconName = keyof typeof FontAwesome.glyphMap;

export const directionIcons = { given: 'arrow-up', received: 'arrow-down' } as const;

export const statusIcons = { done: 'check', planned: 'clock-o' } as const;

export const occasionIcons = {
  birthday: 'birthday-cake',
  wedding: 'heart',
  baby: 'child',
  newYear: 'star',
  holiday: 'tree',
  celebration: 'glass',
  condolence: 'leaf',
  thanks: 'smile-o',
  souvenir: 'plane',
  other: 'gift',
} as const;
