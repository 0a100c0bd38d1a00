import { afterEach, jest } from '@jest/globals';
import { AppProcess } from './AppProcess.ts';

// The preset stubs these in JavaScript. Here they run, over the fakes of their native halves.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

afterEach(() => AppProcess.current?.kill());
