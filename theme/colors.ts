const light = {
  page: '#F5F5F5',
  surface: '#FFFFFF',
  text: '#333333',
  muted: '#666666',
  rule: '#E0E0E0',
  outline: '#8E8E8E',
  primary: '#0062CE',
  onFill: '#FFFFFF',
  given: '#C4146B',
  received: '#207936',
  warning: '#9B5B00',
  birthday: '#743BF4',
  danger: '#CD0B00',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  page: '#000000',
  surface: '#1C1C1E',
  text: '#FFFFFF',
  muted: '#98989D',
  rule: '#38383A',
  outline: '#67676A',
  primary: '#2893FF',
  onFill: '#000000',
  given: '#EE5BA4',
  received: '#30D158',
  warning: '#FF9F0A',
  birthday: '#A07BF8',
  danger: '#FF5247',
};

export const palettes = { light, dark };

/** The same in both appearances. The stage is what the camera and the photo viewer stand on. */
export const fixedColors = {
  clear: 'transparent',
  scrim: 'rgba(0, 0, 0, 0.5)',
  stage: '#000000',
  onStage: '#FFFFFF',
};

export const shadows = {
  card: '0 1px 3px rgba(0, 0, 0, 0.08)',
  floating: '0 3px 8px rgba(0, 0, 0, 0.28)',
};

const TINT_STRENGTH = 0.125;

const channelOf = (color: string, at: number) => parseInt(color.slice(at, at + 2), 16);

/** A tone laid thinly over the surface. It is opaque, so it reads the same on top of a photo. */
export function tintOf(palette: Palette, tone: Tone): string {
  const channels = [1, 3, 5].map((at) =>
    Math.round(
      channelOf(palette[tone], at) * TINT_STRENGTH +
        channelOf(palette.surface, at) * (1 - TINT_STRENGTH),
    ),
  );
  return `rgb(${channels.join(', ')})`;
}
