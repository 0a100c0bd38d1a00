import type { ScreenList } from './screenEntry';

const OWNER = ['owner'] as const;
const OFFICE = ['owner', 'office'] as const;

/** Every screen behind Sign in. Menus list theirs in this order. */
export const SCREENS: ScreenList = {
  // Jobs

  // On site

  // Calendar

  // Customers

  // Quotes and invoices

  // Messages

  // Reports

  // Settings

  // Account
  More: {
    title: 'More',
    path: 'more',
    tabIcon: 'ellipsis-horizontal-circle',
    load: async () => (await import('../screens/more/MoreScreen')).MoreScreen,
  },
};
