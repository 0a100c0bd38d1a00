import { afterEach, jest } from '@jest/globals';
import { AppProcess } from './AppProcess.ts';

// The preset stubs these in JavaScript. Here they run, over the fakes of their native halves.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset is written for iOS, and its View lacks the commands of Android's ripple.
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  __esModule: true,
  default: 'View',
  Commands: { hotspotUpdate() {}, setPressed() {} },
}));

// Screens change whenever real I/O ends, which no `act` could enclose. Tests wait for what they expect.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

// The bottom sheet hands Reanimated lists that only a browser needs, and each one draws a warning.
const { warn } = console;
console.warn = (...words) => {
  if (!/^\[Reanimated\] Dependencies/.test(words[0])) warn(...words);
};

afterEach(() => AppProcess.current?.kill());
