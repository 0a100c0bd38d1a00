import type { Role } from '@vanbook/core/records/team';
import type { ComponentType } from 'react';
import type { DestinationGroup } from '../components/ui/destinations';
import type { IconName } from '../components/ui';
import type { ScreenName, ScreenProps, TabRoutes } from './routes';

type Filled<Name> = Name extends `${infer Base}-outline` ? Base : never;

/** An icon that has an outlined twin, which is shown while its screen is not. */
export type TwinIcon = Filled<IconName> & IconName;

export type ScreenEntry<N extends ScreenName = ScreenName> = {
  title: string;
  /** After /app/ in a browser, and after vanbook:// on a phone. */
  path: string;
  load: () => Promise<ComponentType<ScreenProps<N>>>;
  /** Who may open it. Everyone, unless given. */
  roles?: readonly Role[];
  /** The side bar entry that it belongs to, where its path does not begin with that of the entry. */
  within?: ScreenName;
  /** Lists it under More and in the side bar. */
  menu?: {
    icon: TwinIcon;
    group: DestinationGroup;
  };
} & (N extends keyof TabRoutes
  ? { tabIcon: TwinIcon }
  : { tabIcon?: undefined });

export type ScreenList = { [N in ScreenName]?: ScreenEntry<N> };
