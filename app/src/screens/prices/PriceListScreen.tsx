import type { PriceItem } from '@vanbook/core/records/billing';
import { totalsOf } from '@vanbook/core/rules/money';
import { useState, type ReactElement } from 'react';
import { priceWords } from '../../components/billing/priceWords';
import { LoadingPage } from '../../components/states/LoadingPage';
import {
  Columns,
  counted,
  MenuRow,
  Page,
  Section,
  Text,
} from '../../components/ui';
import { useBusiness, useMe } from '../../hooks/useBusiness';
import { useMoney } from '../../hooks/useMoney';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { priceList } from '../../projections/billing/prices';
import { HourlyRules } from './HourlyRules';
import { PriceSheet } from './PriceSheet';

export function PriceListScreen({
  navigation,
}: ScreenProps<'PriceList'>): ReactElement {
  const money = useMoney();
  const { taxRatePct } = useBusiness();
  const isOwner = useMe().role === 'owner';
  const [editing, setEditing] = useState<{ price?: PriceItem }>();
  const list = useProjection(priceList);
  if (!list) return <LoadingPage width="detail" />;

  const { prices, packages } = list;
  return (
    <Page width="detail">
      <Columns
        side={
          <>
            <Section
              ruled={packages.length > 0}
              title="Packages"
              action={{
                icon: 'add',
                label: 'Add package',
                onPress: () => navigation.navigate('Package'),
              }}
            >
              {!packages.length && (
                <Text colour="muted">
                  Save the lines of a job that you quote often, and one tap puts
                  them on a quote.
                </Text>
              )}
              {packages.map(({ id, name, items }) => (
                <MenuRow
                  key={id}
                  label={name}
                  detail={`${counted(items.length, 'line')} · ${money(totalsOf(items, taxRatePct).totalCents)} in all`}
                  onPress={() =>
                    navigation.navigate('Package', { packageId: id })
                  }
                />
              ))}
            </Section>
            {isOwner && <HourlyRules />}
          </>
        }
      >
        <Section
          ruled={prices.length > 0}
          title="Prices"
          action={{
            icon: 'add',
            label: 'Add price',
            onPress: () => setEditing({}),
          }}
        >
          {!prices.length && (
            <Text colour="muted">
              Add your usual rates and materials, so that nobody types them
              twice.
            </Text>
          )}
          {prices.map(price => (
            <MenuRow
              key={price.id}
              label={price.description}
              detail={priceWords(price, money)}
              onPress={() => setEditing({ price })}
            />
          ))}
        </Section>
      </Columns>
      {editing && (
        <PriceSheet {...editing} onClose={() => setEditing(undefined)} />
      )}
    </Page>
  );
}
