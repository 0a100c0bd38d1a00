import type { Package } from '@vanbook/core/records/billing';
import { totalsOf } from '@vanbook/core/rules/money';
import type { ReactElement } from 'react';
import { useDesk } from '../../hooks/useDesk';
import { useMoney } from '../../hooks/useMoney';
import { Chip, Icon, MenuRow, Row, Section, Text } from '../ui';

interface PackageChoicesProps {
  packages: readonly Package[];
  taxRatePct: string;
  onChoose: (items: Package['items']) => void;
}

/** At a desk they take one line, so that the quote's own lines stay in view. */
export function PackageChoices({
  packages,
  taxRatePct,
  onChoose,
}: PackageChoicesProps): ReactElement {
  const desk = useDesk();
  const money = useMoney();
  const choices = packages.map(({ id, name, items }) => {
    const price = money(totalsOf(items, taxRatePct).totalCents);
    const choose = (): void => onChoose(items);
    return desk ? (
      <Chip key={id} icon="add" label={`${name} · ${price}`} onPress={choose} />
    ) : (
      <MenuRow
        key={id}
        label={name}
        chevron={false}
        leading={<Icon name="add-circle" size={22} colour="action" />}
        trailing={
          <Text figures colour="secondary">
            {price}
          </Text>
        }
        onPress={choose}
      />
    );
  });
  return (
    <Section ruled={!desk} title="Start from a package">
      {desk ? <Row wrap>{choices}</Row> : choices}
    </Section>
  );
}
