import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackRoutes } from './routes';
import { STACK_SCREENS, TAB_SCREENS } from './screenMap';

const pathsOf = (screens: typeof TAB_SCREENS): Record<string, string> =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const LINKS: LinkingOptions<StackRoutes> = {
  prefixes: ['vanbook://'],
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
