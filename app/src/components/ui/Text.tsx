import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import {
  fonts,
  typeScale,
  useTheme,
  type Colour,
  type Tone,
} from '../../theme';

interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: keyof typeof typeScale;
  colour?: Colour;
  tone?: Tone;
  weight?: keyof typeof fonts;
  align?: 'center' | 'right';
  /** Digits of equal width, so that amounts line up. */
  figures?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  tone,
  weight,
  align,
  figures,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colours, tones } = useTheme();
  return (
    <PaperText
      {...rest}
      style={[
        variants[variant],
        { color: tone ? tones[tone].text : colours[colour] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        figures && styles.figures,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
});
