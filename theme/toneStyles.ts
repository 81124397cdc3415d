import { StyleSheet } from 'react-native';

import { type Palette, palettes, tintOf, type Tone } from './colors';

function stylesFor(palette: Palette) {
  const byTone = <Style extends object>(styleOf: (tone: Tone) => Style) =>
    StyleSheet.create(
      Object.fromEntries(Object.keys(palette).map((tone) => [tone, styleOf(tone as Tone)])),
    ) as Record<Tone, Style>;
  return {
    ink: byTone((tone) => ({ color: palette[tone] })),
    fill: byTone((tone) => ({ backgroundColor: palette[tone] })),
    edge: byTone((tone) => ({ borderColor: palette[tone] })),
    tint: byTone((tone) => ({ backgroundColor: tintOf(palette, tone) })),
  };
}

/** Each tone as a ready style, for parts that are drawn by the dozen. A browser gets a class. */
export default { light: stylesFor(palettes.light), dark: stylesFor(palettes.dark) };
