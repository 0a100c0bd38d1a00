import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { unstable_createElement as element } from 'react-native-web';
import { fonts } from '../../theme';
import type {
  BoxProps,
  GlyphProps,
  InitialsProps,
  WordsProps,
} from './elements';

// Their `data-kit` looks are in web/elements.css. Props that only a phone knows are dropped.

export const Box = ({ accessible: _, ...props }: BoxProps): ReactElement =>
  element('div', { ...props, 'data-kit': 'box' });

export function Words({
  accessible: _accessible,
  maxFontSizeMultiplier: _largest,
  adjustsFontSizeToFit: _shrinks,
  minimumFontScale: _smallest,
  numberOfLines = 0,
  selectable,
  style,
  ...props
}: WordsProps): ReactElement {
  return element('span', {
    ...props,
    'data-kit': 'words',
    'data-lines': numberOfLines || undefined,
    'data-selectable': selectable,
    style:
      numberOfLines > 1 ? [{ WebkitLineClamp: numberOfLines }, style] : style,
  });
}

export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <span aria-hidden data-kit="glyph" style={{ color, fontSize: size }}>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}

export function Initials({
  label,
  size,
  ...look
}: InitialsProps): ReactElement {
  return (
    <span
      aria-hidden
      data-kit="initials"
      style={{ ...look, width: size, height: size, fontFamily: fonts.semibold }}
    >
      {label}
    </span>
  );
}
