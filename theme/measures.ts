export const space = { tight: 4, gap: 8, between: 12, edge: 16, section: 24 } as const;

export const radius = { tile: 4, control: 8, card: 12, dialog: 16, pill: 20, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const FIELD_HEIGHT = 46;
export const COLUMN_WIDTH = 720;

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16 },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  amount: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  display: { fontSize: 24, lineHeight: 31, fontWeight: '600' },
} as const;
