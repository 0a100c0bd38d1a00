import type { Devices } from '@vanbook/core/protocol/auth';
import type { ReactElement } from 'react';
import {
  askToConfirm,
  Badge,
  Button,
  EmptyState,
  MenuRow,
  messageOf,
  Page,
  Section,
  Skeleton,
  Text,
  toast,
} from '../../components/ui';
import { useMoment } from '../../hooks/useDates';
import { useFetched } from '../../hooks/useFetched';
import { askDevices, signOutDevice } from '../../usecases/account/devices';

const COMPUTER = /Windows|Mac|Linux|Chromebook/;

export function DevicesScreen(): ReactElement {
  const when = useMoment();
  const { answer, error, reload } = useFetched(askDevices);

  async function remove({
    id,
    name,
  }: Devices['devices'][number]): Promise<void> {
    const sure = await askToConfirm({
      title: `Sign out ${name}?`,
      message:
        'Its copy of your jobs and customers is removed when it next connects.',
      confirmLabel: 'Sign it out',
      danger: true,
    });
    if (!sure) return;
    await signOutDevice(id);
    toast(`${name} is signed out.`);
    await reload();
  }

  if (!answer)
    return (
      <Page>
        {error ? (
          <EmptyState
            icon="cloud-offline-outline"
            tone="warning"
            title="This list needs a connection"
            message={messageOf(error)}
            action={{ label: 'Try again', onPress: reload }}
          />
        ) : (
          <Skeleton cards={2} />
        )}
      </Page>
    );
  return (
    <Page>
      <Text colour="secondary">
        You’re signed in on these. Sign out of any that is lost, or that you no
        longer use.
      </Text>
      <Section ruled>
        {answer.devices.map(device => (
          <MenuRow
            key={device.id}
            icon={
              COMPUTER.test(device.name)
                ? 'laptop-outline'
                : 'phone-portrait-outline'
            }
            label={device.name}
            detail={
              device.current
                ? 'In use now'
                : `Last used: ${when(device.lastSeenAt)}`
            }
            trailing={
              device.current && <Badge tone="success" label="This device" />
            }
            actions={
              !device.current && (
                <Button
                  danger
                  variant="quiet"
                  label="Sign out"
                  spokenLabel={`Sign out ${device.name}`}
                  onPress={() => remove(device)}
                />
              )
            }
          />
        ))}
      </Section>
    </Page>
  );
}
