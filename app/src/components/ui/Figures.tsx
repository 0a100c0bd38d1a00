import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDesk } from '../../hooks/useDesk';
import { radius, useTheme, type Tone } from '../../theme';
import { Card } from './Card';
import { Box } from './elements';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface FigureTileProps {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

/** On a phone a longer figure, which is a sum of money, is set smaller. */
const SHORT_FIGURE = 4;

export function FigureTile({
  label,
  value,
  detail,
  tone = 'success',
  icon,
  onPress,
}: FigureTileProps): ReactElement {
  const { tones } = useTheme();
  const desk = useDesk();
  return (
    <Card
      onPress={onPress}
      style={[
        styles.tile,
        desk ? styles.deskTile : styles.phoneTile,
        { borderTopColor: tones[tone].solid },
      ]}
    >
      <Row spread>
        <Text variant="overline" colour="muted" style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={18} tone={tone} />}
      </Row>
      <Text
        figures
        weight="bold"
        variant={desk || value.length <= SHORT_FIGURE ? 'title' : 'heading'}
        style={styles.value}
      >
        {value}
      </Text>
      {!!detail && (
        <Text variant="small" colour="muted">
          {detail}
        </Text>
      )}
    </Card>
  );
}

/** Figure tiles: two across on a phone, and as many as fit at a desk. */
export function Tiles({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box style={[styles.tiles, !useDesk() && styles.phoneTiles]}>
      {children}
    </Box>
  );
}

interface ProgressBarProps {
  /** Names it for screen readers. */
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  tone = 'success',
}: ProgressBarProps): ReactElement {
  const { colours, tones } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colours.pressed }]}
    >
      <Box
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: tones[tone].solid },
        ]}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  phoneTiles: { columnGap: '3.5%' },
  tile: { flexGrow: 1, borderTopWidth: 4 },
  // A figure that is too wide for half of the line takes all of it, and is never broken.
  phoneTile: { minWidth: '48.2%', flexShrink: 1 },
  deskTile: { flexBasis: 180 },
  label: { flexShrink: 1 },
  value: { lineHeight: 32 },
  bar: { height: 6, borderRadius: radius.round },
});
