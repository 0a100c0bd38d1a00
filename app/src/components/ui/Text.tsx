import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  fonts,
  styleEach,
  themedStyles,
  typeScale,
  type Colour,
  type Tone,
} from '../../theme';
import { Words, type WordsProps } from './elements';

interface TextProps extends WordsProps {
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
  const inks = useInks();
  const toneInks = useToneInks();
  return (
    <Words
      {...rest}
      style={[
        variants[variant],
        tone ? toneInks[tone] : inks[colour],
        weight && weights[weight],
        styles[align ?? 'left'],
        figures && styles.figures,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(
  // A line that begins with a Hebrew or Arabic name still runs from the left.
  styleEach(typeScale, type => ({ ...type, writingDirection: 'ltr' })),
);
const weights = StyleSheet.create(
  styleEach(fonts, fontFamily => ({ fontFamily })),
);
const useInks = themedStyles(({ colours }) =>
  styleEach(colours, color => ({ color })),
);
const useToneInks = themedStyles(({ tones }) =>
  styleEach(tones, ({ text }) => ({ color: text })),
);
const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  figures: { fontVariant: ['tabular-nums'] },
});
