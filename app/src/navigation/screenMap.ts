import type { Role } from '@vanbook/core/records/team';
import type { Destination } from '../components/ui/destinations';
import type { ScreenName, TabRoutes } from './routes';
import type { ScreenEntry, TwinIcon } from './screenEntry';
import { SCREENS } from './screenList';

type NamedEntry = ScreenEntry & { name: ScreenName };

const OFFICE_TABS = [
  'Pipeline',
  'Enquiries',
  'Calendar',
  'Customers',
  'More',
] as const;
const TABS: Record<Role, readonly (keyof TabRoutes)[]> = {
  owner: OFFICE_TABS,
  office: OFFICE_TABS,
  crew: ['MySchedule', 'More'],
};

export const ALL_SCREENS = Object.entries(SCREENS).map(
  ([name, entry]) => ({ ...entry, name }) as NamedEntry,
);
export const TAB_SCREENS = ALL_SCREENS.filter(screen => screen.tabIcon);
export const STACK_SCREENS = ALL_SCREENS.filter(screen => !screen.tabIcon);

export const mayOpen = (
  { roles }: Pick<ScreenEntry, 'roles'>,
  role: Role,
): boolean => roles?.includes(role) ?? true;

/** The side bar entry that a screen belongs to. A job's screens have none, since every part leads to them. */
export function sectionOf(name: string | undefined): string | undefined {
  const entry = SCREENS[name as ScreenName];
  if (entry?.menu?.group === 'Account') return 'More';
  const root = entry?.path.split('/')[0];
  return entry?.within ?? ALL_SCREENS.find(({ path }) => path === root)?.name;
}

const destination = (
  { name, title, tabIcon }: NamedEntry,
  icon: TwinIcon,
  group: Destination['group'],
): Destination => ({
  name,
  title,
  group,
  icon: `${icon}-outline`,
  activeIcon: icon,
  inTabs: !!tabIcon,
});

export function destinationsFor(role: Role): Destination[] {
  const tabs = TABS[role].flatMap(name =>
    TAB_SCREENS.filter(screen => screen.name === name),
  );
  const others = ALL_SCREENS.filter(
    screen => !tabs.includes(screen) && mayOpen(screen, role),
  );
  return [
    ...tabs.flatMap(screen =>
      screen.tabIcon ? destination(screen, screen.tabIcon, 'Tabs') : [],
    ),
    ...others.flatMap(screen =>
      screen.menu
        ? destination(screen, screen.menu.icon, screen.menu.group)
        : [],
    ),
  ];
}
