import type { Business } from '@vanbook/core/records/business';
import { useContext, type ReactElement } from 'react';
import {
  Columns,
  MenuRow,
  Page,
  Section,
  type IconName,
} from '../../components/ui';
import { OpenToMe } from '../../components/ui/destinations';
import { useBusiness } from '../../hooks/useBusiness';
import type { ScreenProps, StackRoutes } from '../../navigation/routes';

type Plain = {
  [Name in keyof StackRoutes]: undefined extends StackRoutes[Name]
    ? Name
    : never;
}[keyof StackRoutes];

interface Setting {
  screen: Plain;
  icon: IconName;
  label: string;
  detail: string;
  when?: keyof Business;
}

const GROUPS: Record<string, Setting[]> = {
  Business: [
    {
      screen: 'BusinessProfile',
      icon: 'business-outline',
      label: 'Business profile',
      detail: 'Name, logo, trade and time zone',
    },
    {
      screen: 'Billing',
      icon: 'document-text-outline',
      label: 'Quotes and invoices',
      detail: 'Tax, terms, how to pay and numbers',
    },
    {
      screen: 'PriceList',
      icon: 'pricetags-outline',
      label: 'Price list',
      detail: 'Prices and packages',
    },
    {
      screen: 'HouseholdItems',
      icon: 'cube-outline',
      label: 'Household items',
      detail: 'What a survey counts',
      when: 'usesSurveys',
    },
  ],
  Crew: [
    {
      screen: 'Team',
      icon: 'people-outline',
      label: 'Team',
      detail: 'Invitations, roles and whether crew can quote',
    },
    {
      screen: 'TimeOff',
      icon: 'airplane-outline',
      label: 'Time off',
      detail: 'When people are unavailable',
    },
    {
      screen: 'Vehicles',
      icon: 'van',
      label: 'Vehicles',
      detail: 'Trucks and what they hold',
      when: 'usesVehicles',
    },
  ],
  Customers: [
    {
      screen: 'Templates',
      icon: 'chatbubbles-outline',
      label: 'Message settings',
      detail: 'Wording, timing and chasing',
    },
    {
      screen: 'Intake',
      icon: 'globe-outline',
      label: 'Enquiry intake',
      detail: 'Your website’s form and your mailbox',
    },
  ],
  Data: [
    {
      screen: 'ImportCustomers',
      icon: 'enter-outline',
      label: 'Import customers',
      detail: 'From a CSV or Excel file',
    },
    {
      screen: 'Export',
      icon: 'share-outline',
      label: 'Export',
      detail: 'Customers, jobs and money, as CSV or PDF',
    },
    {
      screen: 'Accounting',
      icon: 'calculator-outline',
      label: 'Accounting',
      detail: 'Codes for Xero and QuickBooks',
    },
    {
      screen: 'Backups',
      icon: 'shield-checkmark-outline',
      label: 'Backups',
      detail: 'Copies of your data',
    },
  ],
};

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const business = useBusiness();
  const openToMe = useContext(OpenToMe);
  const offered = ({ screen, when }: Setting): boolean =>
    openToMe.includes(screen) && (!when || !!business[when]);
  const sections = Object.entries(GROUPS)
    .map(
      ([title, settings]) =>
        settings.some(offered) && (
          <Section key={title} ruled title={title}>
            {settings.filter(offered).map(({ screen, icon, label, detail }) => (
              <MenuRow
                key={screen}
                icon={icon}
                label={label}
                detail={detail}
                onPress={() => navigation.navigate(screen as never)}
              />
            ))}
          </Section>
        ),
    )
    .filter(Boolean);
  const half = Math.ceil(sections.length / 2);
  return (
    <Page width="detail">
      <Columns even side={sections.slice(half)}>
        {sections.slice(0, half)}
      </Columns>
    </Page>
  );
}
