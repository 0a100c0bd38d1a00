// What the kit draws most. In a browser each is one element, without the hooks that gestures and `onLayout` need.
import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ComponentType, ReactElement } from 'react';
import {
  Text,
  View,
  type AccessibilityProps,
  type TextProps,
  type ViewProps,
} from 'react-native';
import { Avatar } from 'react-native-paper';
import { fonts } from '../../theme';

type Common =
  | Extract<keyof AccessibilityProps, 'role' | 'accessible' | `aria-${string}`>
  | 'children'
  | 'style'
  | 'id'
  | 'testID';

export type BoxProps = Pick<ViewProps, Common>;

export type WordsProps = Pick<
  TextProps,
  | Common
  | 'numberOfLines'
  | 'selectable'
  | 'maxFontSizeMultiplier'
  | 'adjustsFontSizeToFit'
  | 'minimumFontScale'
>;

export const Box: ComponentType<BoxProps> = View;

export const Words: ComponentType<WordsProps> = Text;

export interface GlyphProps {
  name: IoniconsIconName;
  size: number;
  color: string;
}

export function Glyph(props: GlyphProps): ReactElement {
  const { size } = props;
  return (
    <Ionicons
      aria-hidden
      {...props}
      style={{ width: size, lineHeight: size }}
    />
  );
}

export interface InitialsProps {
  label: string;
  size: number;
  fontSize: number;
  color: string;
  backgroundColor: string;
}

export function Initials({
  fontSize,
  backgroundColor,
  ...rest
}: InitialsProps): ReactElement {
  return (
    <Avatar.Text
      aria-hidden
      {...rest}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor }}
      labelStyle={{ fontFamily: fonts.semibold, fontSize }}
    />
  );
}
