import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Stage } from '@vanbook/core/records/jobs';
import type { Message, TemplateKind } from '@vanbook/core/records/messages';

// Every parameter is text, because it travels in the screen's URL.

export type TabRoutes = {
  Pipeline: { stage?: Stage } | undefined;
  Enquiries: undefined;
  Calendar: { day?: string; view?: string; only?: string } | undefined;
  Customers: undefined;
  MySchedule: undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  NewEnquiry: { customerId?: string; day?: string } | undefined;
  Job: { jobId: string; ask?: 'whichQuote' };
  JobEdit: { jobId: string };
  JobDates: { jobId: string; next?: 'confirm' };
  JobHistory: { jobId: string };
  LostJobs: undefined;
  FindJob: undefined;
  Photo: { jobId: string; photoId: string };

  Survey: { jobId: string };
  SurveyRoom: { jobId: string; room: string };
  LoadList: { jobId: string };
  SignOff: { jobId: string };
  Hours: { jobId: string };

  Quote: { jobId: string; quoteId?: string };
  Invoice: { invoiceId: string };
  InvoiceEdit: { invoiceId: string };
  Invoices: { filter?: string } | undefined;
  Preview: {
    kind: 'quote' | 'invoice' | 'receipt' | 'jobSheet' | 'runSheet';
    id: string;
  };

  Customer: { customerId: string };
  CustomerEdit: { customerId?: string } | undefined;
  MergeCustomers: { customerId: string };
  ImportCustomers: undefined;

  Attention: undefined;
  Messages: { status?: Message['status'] | 'received' } | undefined;
  Notices: undefined;
  Reports: undefined;
  ReportRecords: {
    figure: 'revenue' | 'jobs' | 'quotes' | 'completed';
    first: string;
    last: string;
    only?: string;
  };
  Export: { dataSet?: string; first?: string; last?: string } | undefined;

  Settings: undefined;
  BusinessProfile: undefined;
  Billing: undefined;
  Accounting: undefined;
  Team: undefined;
  InviteMember: undefined;
  Member: { memberId: string };
  TimeOff: { memberId?: string } | undefined;
  Vehicles: undefined;
  PriceList: undefined;
  Package: { packageId?: string } | undefined;
  HouseholdItems: undefined;
  Templates: undefined;
  Template: { kind: TemplateKind };
  Intake: undefined;
  Backups: undefined;
  CalendarFeed: undefined;

  Devices: undefined;
  Unsent: undefined;
};

type Routes = TabRoutes & StackRoutes;

export type ScreenName = Exclude<keyof Routes, 'Tabs'>;

export type AppNavigation = NativeStackNavigationProp<StackRoutes>;

export interface ScreenProps<N extends ScreenName> {
  route: RouteProp<Routes, N>;
  navigation: Omit<AppNavigation, 'setParams'> & {
    setParams: (params: Partial<Routes[N]>) => void;
  };
}
