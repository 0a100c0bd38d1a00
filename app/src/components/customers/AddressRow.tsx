import type { Address } from '@vanbook/core/records/customers';
import { formatAddress } from '@vanbook/core/rules/contacts';
import type { ReactElement } from 'react';
import { openInMaps } from '../../services/outsideApps';
import { IconButton, FactRow, Text, type IconName } from '../ui';

interface AddressRowProps {
  icon?: IconName;
  label: string;
  address?: Address;
  /** Under the address, such as how to get in. */
  detail?: string | null;
}

export function AddressRow({
  icon = 'location-outline',
  label,
  address,
  detail,
}: AddressRowProps): ReactElement {
  const written = formatAddress(address);
  return (
    <FactRow
      icon={icon}
      label={label}
      // The suburb has a line of its own, so that a postcode is never left alone on one.
      value={written.replace(/, (?=[^,]*$)/, ',\n')}
      trailing={
        address && (
          <IconButton
            filled
            colour="action"
            icon="navigate"
            label={`Open in maps: ${written}`}
            onPress={() => openInMaps(written)}
          />
        )
      }
    >
      {!!detail && (
        <Text variant="small" colour="secondary">
          {detail}
        </Text>
      )}
    </FactRow>
  );
}
