import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { memo, type ReactElement } from 'react';
import { useTheme, type Colour, type Tone } from '../../theme';
import { Glyph } from './elements';
import { VanIcon } from './VanIcon';

export type IconName = IoniconsIconName | 'van';

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
  tone?: Tone;
  /** A colour from outside the theme, such as a member's. */
  tint?: string;
}

/** Decoration only: screen readers skip it, so its meaning must also be in words. */
export const Icon = memo(
  ({
    name,
    size = 20,
    colour = 'muted',
    tone,
    tint,
  }: IconProps): ReactElement => {
    const { colours, tones } = useTheme();
    const color = tint ?? (tone ? tones[tone].text : colours[colour]);
    if (name === 'van') return <VanIcon size={size} color={color} />;
    return <Glyph name={name} size={size} color={color} />;
  },
);
