declare module 'react-native-web' {
  /** Like React's own, but it takes React Native's styles and roles. */
  export function unstable_createElement(
    tag: string,
    props: object,
  ): import('react').ReactElement;
}
