import type { SurveyItem } from '@vanbook/core/records/site';
import { formatVolume } from '@vanbook/core/rules/volumes';
import type { ReactElement } from 'react';
import {
  Box,
  Icon,
  IconButton,
  Row,
  Text,
  toastError,
  Touchable,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { radius, space, target, themedStyles } from '../../theme';
import { edit } from '../../usecases/edit';

interface CountRowProps extends Pick<
  SurveyItem,
  'jobId' | 'room' | 'name' | 'litres'
> {
  /** What has been counted of it so far. */
  item?: SurveyItem;
  onDetails: () => void;
}

export function CountRow({
  item,
  onDetails,
  ...thing
}: CountRowProps): ReactElement {
  const styles = useStyles();
  const { volumeUnit } = useBusiness();
  const facts = [
    formatVolume((item ?? thing).litres, volumeUnit),
    item?.fragile && 'Fragile',
    item?.dismantle && 'Dismantle',
  ];
  // It returns no promise, or the lock against double taps would swallow a quick count.
  const count = (by: number): void =>
    void edit('surveyItem.count', { ...thing, by }).catch(toastError);

  return (
    <Row role="group" aria-label={thing.name} gap="none">
      <Touchable
        accessibilityHint="Adds one"
        onPress={() => count(1)}
        style={styles.name}
      >
        <Text weight="medium" selectable={false}>
          {thing.name}
        </Text>
        <Text variant="caption" colour="muted" selectable={false}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      <Row gap="none" style={styles.buttons}>
        {item && (
          <>
            <IconButton
              icon="options-outline"
              label={`Details: ${thing.name}`}
              onPress={onDetails}
            />
            <IconButton
              icon="remove-circle-outline"
              label={`One fewer: ${thing.name}`}
              onPress={() => count(-1)}
            />
          </>
        )}
      </Row>
      <Touchable
        aria-label={`One more: ${thing.name}. ${item?.count ?? 0} so far`}
        onPress={() => count(1)}
        style={styles.more}
      >
        <Box style={[styles.tally, item && styles.counted]}>
          {item ? (
            <Text figures variant="strong" colour="onAction" selectable={false}>
              {item.count}
            </Text>
          ) : (
            <Icon name="add" colour="action" />
          )}
        </Box>
      </Touchable>
    </Row>
  );
}

const TALLY = 36;

const useStyles = themedStyles(({ colours }) => ({
  name: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 56,
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  // Their place is kept free, so that they neither appear under a counting finger nor rewrap the name.
  buttons: { width: 2 * target.min },
  more: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: space.sm,
    paddingRight: 12,
  },
  tally: {
    minWidth: TALLY,
    minHeight: TALLY,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.outline,
  },
  counted: { backgroundColor: colours.action, borderColor: colours.action },
}));
