import FontAwesome from '@expo/vector-icons/FontAwesome';

import { usePalette } from '@/contexts/AppearanceContext';
import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For the fixed colours, in place of a tone. */
  color?: string;
}

/** Always decoration: the control or text beside it carries the name. */
export default function Icon({ name, size = 16, tone = 'muted', color }: IconProps) {
  const palette = usePalette();
  return <FontAwesome aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}
