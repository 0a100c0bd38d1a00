import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDesk } from '../../hooks/useDesk';
import { radius, useTheme } from '../../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export const TONE_ICONS = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface CalloutProps {
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  title?: string;
  message?: string;
  actions?: readonly (Action | false | undefined)[];
  children?: ReactNode;
}

export function Callout({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  actions = [],
  children,
}: CalloutProps): ReactElement {
  const { colours, tones } = useTheme();
  const desk = useDesk();
  const offered = actions.filter(action => !!action);
  useAnnouncement(tone === 'danger' && (message ?? title));
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align={desk && offered.length ? 'center' : 'flex-start'}
      style={[styles.callout, { backgroundColor: tones[tone].soft }]}
    >
      <Icon name={icon} tone={tone} />
      <Stack fill gap="sm" style={desk && styles.beside}>
        <Stack gap="xs" style={desk && styles.words}>
          {!!title && (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          )}
          {!!message && <Text variant="small">{message}</Text>}
          {children}
        </Stack>
        {offered.length > 0 && (
          <Row wrap style={styles.actions}>
            {offered.map(action => (
              <Button
                key={action.label}
                variant="secondary"
                {...action}
                style={[
                  styles.action,
                  offered.length > 1 && styles.share,
                  { backgroundColor: colours.page },
                ]}
              />
            ))}
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { padding: 12, borderRadius: radius.lg },
  // The buttons stand beside the words where there is room.
  beside: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  actions: { maxWidth: '100%' },
  share: { flexGrow: 1 },
  action: { borderRadius: radius.md },
});
