import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import { toast } from '../store/toasts';
import type { StackRoutes } from './routes';
import { STACK_SCREENS, TAB_SCREENS } from './screenMap';

const pathsOf = (screens: typeof TAB_SCREENS): Record<string, string> =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** The app's own address, and an invitation's. */
const WAY_IN = /^\/?(app\/?)?(sign-in\/?)?([?#]|$)/;

export const LINKS: LinkingOptions<StackRoutes> = {
  prefixes: ['vanbook://'],
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options);
    // The first link is read during a render, which may not change a store.
    if (!state && !WAY_IN.test(path))
      setTimeout(() =>
        toast('There is no page at that address.', { tone: 'warning' }),
      );
    return state;
  },
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    // Puts the tabs under a screen that a link opens, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(TAB_SCREENS) },
      ...pathsOf(STACK_SCREENS),
    },
  },
};
