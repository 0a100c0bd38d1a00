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
  Preview: {
    title: 'Preview PDF',
    path: 'preview/:kind/:id',
    load: async () =>
      (await import('../screens/documents/PreviewScreen')).PreviewScreen,
  },

  // Messages
  Messages: {
    title: 'Messages',
    path: 'messages',
    roles: OFFICE,
    menu: { icon: 'chatbubbles', group: 'Work' },
    load: async () =>
      (await import('../screens/messages/MessagesScreen')).MessagesScreen,
  },
  Templates: {
    title: 'Message settings',
    path: 'settings/messages',
    roles: OWNER,
    load: async () =>
      (await import('../screens/messages/TemplatesScreen')).TemplatesScreen,
  },
  Template: {
    title: 'Message',
    path: 'settings/messages/:kind',
    roles: OWNER,
    load: async () =>
      (await import('../screens/messages/TemplateScreen')).TemplateScreen,
  },
  Intake: {
    title: 'Enquiry intake',
    path: 'settings/intake',
    roles: OWNER,
    load: async () =>
      (await import('../screens/messages/IntakeScreen')).IntakeScreen,
  },

  // Reports

  // Settings

  // Account
  CalendarFeed: {
    title: 'Calendar link',
    path: 'calendar-link',
    menu: { icon: 'link', group: 'Account' },
    load: async () =>
      (await import('../screens/documents/CalendarFeedScreen'))
        .CalendarFeedScreen,
  },
  Unsent: {
    title: 'Unsent work',
    path: 'unsent',
    menu: { icon: 'cloud-upload', group: 'Account' },
    load: async () =>
      (await import('../screens/more/UnsentScreen')).UnsentScreen,
  },
  Devices: {
    title: 'Devices',
    path: 'devices',
    menu: { icon: 'phone-portrait', group: 'Account' },
    load: async () =>
      (await import('../screens/more/DevicesScreen')).DevicesScreen,
  },
  More: {
    title: 'More',
    path: 'more',
    tabIcon: 'ellipsis-horizontal-circle',
    load: async () => (await import('../screens/more/MoreScreen')).MoreScreen,
  },
};
