import { OFFICE, OWNER } from '@vanbook/core/engine/defineOperation';
import type { ScreenList } from './screenEntry';

/** Every screen behind Sign in. Menus list theirs in this order. */
export const SCREENS: ScreenList = {
  // Jobs
  Pipeline: {
    title: 'Pipeline',
    path: 'pipeline',
    roles: OFFICE,
    tabIcon: 'albums',
    load: async () =>
      (await import('../screens/pipeline/PipelineScreen')).PipelineScreen,
  },
  Enquiries: {
    title: 'Enquiries',
    path: 'enquiries',
    roles: OFFICE,
    tabIcon: 'file-tray',
    load: async () =>
      (await import('../screens/pipeline/EnquiriesScreen')).EnquiriesScreen,
  },
  MySchedule: {
    title: 'My Schedule',
    path: 'schedule',
    tabIcon: 'today',
    menu: { icon: 'today', group: 'Work' },
    load: async () =>
      (await import('../screens/schedule/MyScheduleScreen')).MyScheduleScreen,
  },
  LostJobs: {
    title: 'Lost and cancelled',
    path: 'lost',
    roles: OFFICE,
    load: async () =>
      (await import('../screens/pipeline/LostJobsScreen')).LostJobsScreen,
  },
  FindJob: {
    title: 'Find a job',
    path: 'find',
    roles: OFFICE,
    load: async () =>
      (await import('../screens/pipeline/FindJobScreen')).FindJobScreen,
  },
  NewEnquiry: {
    title: 'New enquiry',
    path: 'enquiries/new',
    roles: OFFICE,
    load: async () =>
      (await import('../screens/jobForms/NewEnquiryScreen')).NewEnquiryScreen,
  },
  Job: {
    title: 'Job',
    path: 'jobs/:jobId',
    load: async () => (await import('../screens/jobs/JobScreen')).JobScreen,
  },
  JobEdit: {
    title: 'Edit job',
    path: 'jobs/:jobId/edit',
    roles: OFFICE,
    load: async () =>
      (await import('../screens/jobForms/JobEditScreen')).JobEditScreen,
  },
  JobDates: {
    title: 'Date and time',
    path: 'jobs/:jobId/date',
    roles: OFFICE,
    load: async () =>
      (await import('../screens/jobForms/JobDatesScreen')).JobDatesScreen,
  },
  JobHistory: {
    title: 'History',
    path: 'jobs/:jobId/history',
    load: async () =>
      (await import('../screens/jobs/JobHistoryScreen')).JobHistoryScreen,
  },

  // On site
  Photo: {
    title: 'Photo',
    path: 'jobs/:jobId/photos/:photoId',
    load: async () => (await import('../screens/site/PhotoScreen')).PhotoScreen,
  },
  Survey: {
    title: 'Survey',
    path: 'jobs/:jobId/survey',
    load: async () =>
      (await import('../screens/site/SurveyScreen')).SurveyScreen,
  },
  SurveyRoom: {
    title: 'Survey',
    path: 'jobs/:jobId/survey/:room',
    load: async () =>
      (await import('../screens/site/SurveyRoomScreen')).SurveyRoomScreen,
  },
  LoadList: {
    title: 'Load list',
    path: 'jobs/:jobId/load-list',
    load: async () =>
      (await import('../screens/site/LoadListScreen')).LoadListScreen,
  },
  SignOff: {
    title: 'Sign-off',
    path: 'jobs/:jobId/sign-off',
    load: async () =>
      (await import('../screens/site/SignOffScreen')).SignOffScreen,
  },
  Hours: {
    title: 'Hours',
    path: 'jobs/:jobId/hours',
    load: async () => (await import('../screens/site/HoursScreen')).HoursScreen,
  },
  HouseholdItems: {
    title: 'Household items',
    path: 'settings/household-items',
    roles: OFFICE,
    load: async () =>
      (await import('../screens/site/HouseholdItemsScreen'))
        .HouseholdItemsScreen,
  },
  Vehicles: {
    title: 'Vehicles',
    path: 'settings/vehicles',
    roles: OFFICE,
    load: async () =>
      (await import('../screens/vehicles/VehiclesScreen')).VehiclesScreen,
  },

  // Calendar
  Calendar: {
    title: 'Calendar',
    path: 'calendar',
    roles: OFFICE,
    tabIcon: 'calendar',
    load: async () =>
      (await import('../screens/calendar/CalendarScreen')).CalendarScreen,
  },
  Attention: {
    title: 'Needs attention',
    path: 'attention',
    roles: OFFICE,
    menu: { icon: 'flag', group: 'Work' },
    load: async () =>
      (await import('../screens/attention/AttentionScreen')).AttentionScreen,
  },

  // Customers
  Customers: {
    title: 'Customers',
    path: 'customers',
    roles: OFFICE,
    tabIcon: 'people',
    load: async () =>
      (await import('../screens/customers/CustomersScreen')).CustomersScreen,
  },
  Customer: {
    title: 'Customer',
    path: 'customers/:customerId',
    roles: OFFICE,
    load: async () =>
      (await import('../screens/customers/CustomerScreen')).CustomerScreen,
  },
  CustomerEdit: {
    title: 'Edit customer',
    path: 'customers/edit/:customerId?',
    roles: OFFICE,
    load: async () =>
      (await import('../screens/customers/CustomerEditScreen'))
        .CustomerEditScreen,
  },
  MergeCustomers: {
    title: 'Merge customers',
    path: 'customers/:customerId/merge',
    roles: OFFICE,
    load: async () =>
      (await import('../screens/customers/MergeCustomersScreen'))
        .MergeCustomersScreen,
  },
  ImportCustomers: {
    title: 'Import customers',
    path: 'customers/import',
    roles: OFFICE,
    load: async () =>
      (await import('../screens/customers/ImportScreen')).ImportScreen,
  },

  // Quotes and invoices
  Quote: {
    title: 'Quote',
    path: 'jobs/:jobId/quote/:quoteId?',
    load: async () =>
      (await import('../screens/quotes/QuoteScreen')).QuoteScreen,
  },
  Invoices: {
    title: 'Invoices',
    path: 'invoices',
    roles: OFFICE,
    menu: { icon: 'receipt', group: 'Work' },
    load: async () =>
      (await import('../screens/invoices/InvoicesScreen')).InvoicesScreen,
  },
  Invoice: {
    title: 'Invoice',
    path: 'invoices/:invoiceId',
    roles: OFFICE,
    load: async () =>
      (await import('../screens/invoices/InvoiceScreen')).InvoiceScreen,
  },
  InvoiceEdit: {
    title: 'Edit invoice',
    path: 'invoices/:invoiceId/edit',
    roles: OFFICE,
    load: async () =>
      (await import('../screens/invoices/InvoiceEditScreen')).InvoiceEditScreen,
  },
  PriceList: {
    title: 'Price list',
    path: 'prices',
    roles: OFFICE,
    menu: { icon: 'pricetags', group: 'Business' },
    load: async () =>
      (await import('../screens/prices/PriceListScreen')).PriceListScreen,
  },
  Package: {
    title: 'Package',
    path: 'prices/package/:packageId?',
    roles: OFFICE,
    load: async () =>
      (await import('../screens/prices/PackageScreen')).PackageScreen,
  },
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
  Reports: {
    title: 'Reports',
    path: 'reports',
    roles: OWNER,
    menu: { icon: 'bar-chart', group: 'Business' },
    load: async () =>
      (await import('../screens/reports/ReportsScreen')).ReportsScreen,
  },
  ReportRecords: {
    title: 'Records',
    path: 'reports/:figure',
    roles: OWNER,
    load: async () =>
      (await import('../screens/reports/ReportRecordsScreen'))
        .ReportRecordsScreen,
  },
  Export: {
    title: 'Export',
    path: 'export',
    within: 'Reports',
    roles: OWNER,
    load: async () =>
      (await import('../screens/export/ExportScreen')).ExportScreen,
  },

  // Settings
  TimeOff: {
    title: 'Time off',
    path: 'time-off',
    roles: OFFICE,
    menu: { icon: 'airplane', group: 'Work' },
    load: async () =>
      (await import('../screens/team/TimeOffScreen')).TimeOffScreen,
  },
  Team: {
    title: 'Team',
    path: 'team',
    roles: OWNER,
    menu: { icon: 'people-circle', group: 'Business' },
    load: async () => (await import('../screens/team/TeamScreen')).TeamScreen,
  },
  InviteMember: {
    title: 'Invite someone',
    path: 'team/invite',
    roles: OWNER,
    load: async () =>
      (await import('../screens/team/InviteMemberScreen')).InviteMemberScreen,
  },
  Member: {
    title: 'Team member',
    path: 'team/:memberId',
    roles: OWNER,
    load: async () =>
      (await import('../screens/team/MemberScreen')).MemberScreen,
  },
  Settings: {
    title: 'Settings',
    path: 'settings',
    roles: OFFICE,
    menu: { icon: 'settings', group: 'Business' },
    load: async () =>
      (await import('../screens/settings/SettingsScreen')).SettingsScreen,
  },
  BusinessProfile: {
    title: 'Business profile',
    path: 'settings/business',
    roles: OWNER,
    load: async () =>
      (await import('../screens/settings/BusinessProfileScreen'))
        .BusinessProfileScreen,
  },
  Billing: {
    title: 'Quotes and invoices',
    path: 'settings/billing',
    roles: OWNER,
    load: async () =>
      (await import('../screens/settings/BillingScreen')).BillingScreen,
  },
  Notices: {
    title: 'Notices',
    path: 'notices',
    load: async () =>
      (await import('../screens/notices/NoticesScreen')).NoticesScreen,
  },
  Accounting: {
    title: 'Accounting',
    path: 'settings/accounting',
    roles: OWNER,
    load: async () =>
      (await import('../screens/export/AccountingScreen')).AccountingScreen,
  },
  Backups: {
    title: 'Backups',
    path: 'settings/backups',
    roles: OFFICE,
    load: async () =>
      (await import('../screens/backups/BackupsScreen')).BackupsScreen,
  },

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
