/* eslint-disable @react-native/no-deep-imports -- React Native's own list of the styles that reach a native view. */
import type { ReactTestRendererNode } from 'react-test-renderer';

const CSS_LENGTH =
  /^-?[\d.]+(px|r?em|d?v[hw])$|^calc\(|-content$|^(sticky|fixed)$/;

/** What a browser would draw, and a phone would crash on or ignore. Jest's renderer accepts it all. */
export function nativeFaults(
  node: ReactTestRendererNode,
  parent = '',
): string[] {
  if (typeof node === 'string')
    return parent === 'Text' ? [] : [`"${node}" is outside a Text`];
  const known =
    require('react-native/Libraries/Components/View/ReactNativeStyleAttributes').default;
  const style =
    require('react-native').StyleSheet.flatten(node.props.style) ?? {};
  return [
    ...Object.entries(style)
      .filter(
        ([name, value]) => !(name in known) || CSS_LENGTH.test(String(value)),
      )
      .map(([name, value]) => `${node.type} has the style ${name}: ${value}`),
    ...(node.children ?? []).flatMap(child => nativeFaults(child, node.type)),
  ];
}
