import { createContext } from 'react';
import type { ScreenName } from '../../navigation/routes';
import type { IconName } from './Icon';

export type DestinationGroup = 'Work' | 'Business' | 'Account';

export interface Destination {
  name: ScreenName;
  title: string;
  icon: IconName;
  activeIcon: IconName;
  group: DestinationGroup | 'Tabs';
  /** Whether the tab navigator holds it, even if this person has no tab for it. */
  inTabs: boolean;
}

/** The screens that the tabs, the side bar and More lead to, for the person who is signed in. */
export const Destinations = createContext<readonly Destination[]>([]);

/** Every screen that their role may open, whether or not a menu lists it. */
export const OpenToMe = createContext<readonly string[]>([]);
