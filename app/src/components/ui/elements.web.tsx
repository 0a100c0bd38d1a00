import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { getOrMake } from '@vanbook/core/engine/source';
import { createElement, type ReactElement } from 'react';
import { unstable_createElement as element } from 'react-native-web';
import { fonts } from '../../theme';
import type {
  BoxProps,
  GlyphProps,
  InitialsProps,
  WordsProps,
} from './elements';
import { lookOf } from './lookOf.web';

// Their `data-kit` looks are in web/elements.css. Props that only a phone knows are dropped.

/** Only an element with a role or a name needs react-native-web to choose its tag and attributes. */
const draw = (
  tag: string,
  props: object,
  style: unknown,
  meaning: object,
): ReactElement =>
  Object.keys(meaning).length
    ? element(tag, { style, ...props, ...meaning })
    : createElement(tag, Object.assign(props, lookOf(style)));

const clamps = new Map<number, object>();
const clampTo = (lines: number): object =>
  getOrMake(clamps, lines, () => ({ WebkitLineClamp: lines }));

export function Box({
  accessible: _,
  style,
  children,
  ...meaning
}: BoxProps): ReactElement {
  return draw('div', { 'data-kit': 'box', children }, style, meaning);
}

export function Words({
  accessible: _accessible,
  maxFontSizeMultiplier: _largest,
  adjustsFontSizeToFit: _shrinks,
  minimumFontScale: _smallest,
  numberOfLines = 0,
  selectable,
  style: given,
  children,
  ...meaning
}: WordsProps): ReactElement {
  const props = {
    'data-kit': 'words',
    'data-lines': numberOfLines || undefined,
    'data-selectable': selectable,
    children,
  };
  const style = numberOfLines > 1 ? [clampTo(numberOfLines), given] : given;
  return draw('span', props, style, meaning);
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
