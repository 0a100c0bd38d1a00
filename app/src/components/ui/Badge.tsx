import type { Stage } from '@vanbook/core/records/jobs';
import { STAGE_LABELS } from '@vanbook/core/records/labels';
import { lostLabel } from '@vanbook/core/rules/stages';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';
import {
  fonts,
  radius,
  space,
  styleEach,
  themedStyles,
  type Tone,
} from '../../theme';
import { Box } from './elements';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = memo(
  ({ label, tone = 'neutral', icon }: BadgeProps): ReactElement => {
    const grounds = useGrounds();
    return (
      <Box style={styles.hug}>
        <Box style={[styles.badge, grounds[tone]]}>
          {icon && <Icon name={icon} size={14} tone={tone} />}
          <Text
            variant="caption"
            weight="semibold"
            tone={tone}
            style={styles.label}
          >
            {label}
          </Text>
        </Box>
      </Box>
    );
  },
);

export function StageBadge({
  stage,
  lost,
}: {
  stage: Stage;
  lost?: boolean;
}): ReactElement {
  return lost ? (
    <Badge label={lostLabel({ stage })} tone="danger" />
  ) : (
    <Badge label={STAGE_LABELS[stage]} tone={stage} />
  );
}

/** How many things are asking for attention. */
export function Count({ value }: { value: number }): ReactElement {
  return (
    <PaperBadge size={20} style={styles.count}>
      {value > 99 ? '99+' : value}
    </PaperBadge>
  );
}

const useGrounds = themedStyles(({ tones }) =>
  styleEach(tones, ({ soft }) => ({ backgroundColor: soft })),
);

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
  count: { alignSelf: 'center', fontFamily: fonts.bold, fontSize: 12 },
});
