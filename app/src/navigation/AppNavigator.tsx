import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Box } from '../components/ui';
import {
  Destinations,
  OpenToMe,
  type Destination,
} from '../components/ui/destinations';
import { loadSlidingPanel } from '../components/ui/Sheet';
import { useMe } from '../hooks/useBusiness';
import { useDesk } from '../hooks/useDesk';
import { onNotificationOpened } from '../services/notifications';
import { preload } from '../hooks/useLoaded';
import { useTheme } from '../theme';
import { navigationTheme } from '../theme/libraryThemes';
import { Coverable } from './Coverable';
import { LINKS } from './links';
import type { StackRoutes, TabRoutes } from './routes';
import { ScreenFrame } from './ScreenFrame';
import {
  ALL_SCREENS,
  destinationsFor,
  mayOpen,
  sectionOf,
  STACK_SCREENS,
  TAB_SCREENS,
} from './screenMap';
import { SideBar } from './SideBar';
import { TabBar } from './TabBar';
import { UnsentWatch } from './UnsentWatch';

const PRELOAD_AFTER_MS = 1000;

// Screens take their types from routes.ts. Here they are all alike.
const Stack = createNativeStackNavigator<ParamListBase>();
const Tab = createBottomTabNavigator<ParamListBase>();
const Frame = ScreenFrame as ComponentType;

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

function Tabs(): ReactElement {
  const [home] = useContext(Destinations);
  return (
    <Coverable>
      <Tab.Navigator
        initialRouteName={home?.name}
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'initialRoute'}
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        {TAB_SCREENS.map(({ name, title }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={Frame}
            options={{ title }}
          />
        ))}
      </Tab.Navigator>
    </Coverable>
  );
}

// In a browser a card takes away the size of the screen beneath it, whose list would then mount every row. Under a
// transparent one that screen keeps its layout for the way back, and page.css hides it.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

const SCREEN_STACK = (
  <Stack.Navigator screenOptions={{ headerShown: false, presentation }}>
    <Stack.Screen name="Tabs" component={Tabs} />
    {STACK_SCREENS.map(({ name, title }) => (
      <Stack.Screen
        key={name}
        name={name}
        component={Frame}
        options={{ title }}
      />
    ))}
  </Stack.Navigator>
);

/** The open screens, from the current tab to the one on top. */
const trailOf = (state: NavigationState | undefined): (string | undefined)[] =>
  state?.routes.map(route =>
    route.state ? route.state.routes[route.state.index ?? 0]?.name : route.name,
  ) ?? [];

export function AppNavigator(): ReactElement {
  const theme = useTheme();
  const desk = useDesk();
  const { role } = useMe();
  const container = useNavigationContainerRef<StackRoutes>();
  const [trail, setTrail] = useState<(string | undefined)[]>([]);
  const destinations = useMemo(() => destinationsFor(role), [role]);
  const openToMe = useMemo(
    () =>
      ALL_SCREENS.filter(screen => mayOpen(screen, role)).map(
        ({ name }) => name,
      ),
    [role],
  );
  const names = useMemo(
    (): (string | undefined)[] =>
      destinations
        .filter(({ group }) => group !== 'Account')
        .map(({ name }) => name),
    [destinations],
  );
  const followTrail = (): void => setTrail(trailOf(container.getRootState()));

  // A browser fetches the other screens once the first is up, so that none keeps a person waiting.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const timer = setTimeout(async () => {
      const start = performance.now();
      const loaders = ALL_SCREENS.filter(screen => mayOpen(screen, role)).map(
        screen => screen.load,
      );
      for (const load of [loadSlidingPanel, ...loaders])
        await Promise.allSettled([preload(load)]);
      performance.measure('screens-loaded', { start });
    }, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [role]);

  const ready = trail.length > 0;
  useEffect(() => {
    if (!ready) return;
    return onNotificationOpened(({ jobId }) =>
      jobId
        ? container.navigate('Job', { jobId })
        : container.navigate('Unsent'),
    );
  }, [ready, container]);

  const open = useCallback(
    ({ name, inTabs }: Pick<Destination, 'name' | 'inTabs'>): void => {
      if (inTabs)
        return container.navigate(
          'Tabs',
          { screen: name as keyof TabRoutes },
          { pop: true },
        );
      const state = container.getRootState() as NavigationState;
      // Details and forms close. Other destinations stay underneath, for the browser's Back.
      const kept = state.routes.filter(
        route =>
          route.name === 'Tabs' ||
          (route.name !== name && names.includes(route.name)),
      );
      container.resetRoot({
        ...state,
        routes: [...kept, { key: name, name }],
        index: kept.length,
      });
    },
    [container, names],
  );

  return (
    <Destinations value={destinations}>
      <OpenToMe value={openToMe}>
        <NavigationContainer
          ref={container}
          linking={LINKS}
          theme={useMemo(() => navigationTheme(theme), [theme])}
          documentTitle={{
            formatter: options =>
              [options?.title, 'Vanbook'].filter(Boolean).join(' · '),
          }}
          onReady={followTrail}
          onStateChange={followTrail}
        >
          <Box testID="signed-in" style={styles.desk}>
            {desk && (
              <SideBar
                current={
                  trail
                    .map(sectionOf)
                    .filter(name => names.includes(name))
                    .pop() ?? names[0]
                }
                onOpen={open}
              />
            )}
            <Box style={styles.screens}>
              <UnsentWatch>{SCREEN_STACK}</UnsentWatch>
            </Box>
          </Box>
        </NavigationContainer>
      </OpenToMe>
    </Destinations>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1, minWidth: 0 },
});
