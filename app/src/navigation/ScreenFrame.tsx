import {
  useContext,
  useMemo,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Bell } from '../components/notices/Bell';
import { LoadingPage } from '../components/states/LoadingPage';
import { ErrorState, NoPermission, Page } from '../components/ui';
import { CrashGuard } from '../components/ui/CrashGuard';
import { Destinations } from '../components/ui/destinations';
import { PagePlacement } from '../components/ui/Page';
import { useDesk } from '../hooks/useDesk';
import { useLoaded } from '../hooks/useLoaded';
import { useMe } from '../hooks/useBusiness';
import { ConnectionBanner } from './ConnectionBanner';
import { Coverable } from './Coverable';
import type { ScreenName, ScreenProps } from './routes';
import type { ScreenEntry } from './screenEntry';
import { SCREENS } from './screenList';
import { mayOpen } from './screenMap';

type AnyScreenProps = ScreenProps<ScreenName>;

function LoadedScreen(props: AnyScreenProps): ReactElement {
  const Screen = useLoaded(
    SCREENS[props.route.name]?.load as () => Promise<
      ComponentType<AnyScreenProps>
    >,
  );
  return Screen ? <Screen {...props} /> : <LoadingPage />;
}

const renderFailure = (error: Error, retry: () => void): ReactElement => (
  <Page>
    <ErrorState error={error} onRetry={retry} />
  </Page>
);

/** What every screen gets: safe areas, room for the keyboard, a check of its role and an error boundary. */
export function ScreenFrame({
  route,
  navigation,
}: AnyScreenProps): ReactElement {
  const entry = SCREENS[route.name] as ScreenEntry;
  const { role } = useMe();
  const desk = useDesk();
  const insets = useSafeAreaInsets();
  const topLevel = useContext(Destinations).some(
    ({ name, group }) =>
      name === route.name && (desk ? group !== 'Account' : group === 'Tabs'),
  );
  const placement = useMemo(
    () =>
      topLevel
        ? { title: entry.title, commonActions: <Bell /> }
        : {
            title: entry.title,
            goBack: () =>
              navigation.canGoBack()
                ? navigation.goBack()
                : navigation.navigate('Tabs', { screen: 'More' }),
          },
    [topLevel, entry, navigation],
  );
  const aboveTabBar = !!entry.tabIcon && !desk;
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
    paddingLeft: desk ? 0 : insets.left,
  };

  return (
    <Coverable role="main" style={safeArea}>
      <ConnectionBanner />
      <PagePlacement value={placement}>
        <CrashGuard renderFailure={renderFailure}>
          {mayOpen(entry, role) ? (
            <LoadedScreen route={route} navigation={navigation} />
          ) : (
            <Page>
              <NoPermission />
            </Page>
          )}
        </CrashGuard>
      </PagePlacement>
    </Coverable>
  );
}
