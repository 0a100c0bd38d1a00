import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/** A browser keeps a covered screen in the page, where the keyboard could otherwise still reach it. */
export function Coverable({ style, ...rest }: ViewProps): ReactElement {
  const covered = !useIsFocused() && Platform.OS === 'web' && { inert: true };
  return <View {...rest} {...covered} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
