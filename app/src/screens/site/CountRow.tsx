import type { SurveyItem } from '@vanbook/core/records/site';
import { formatVolume } from '@vanbook/core/rules/volumes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Icon,
  IconButton,
  Row,
  Stack,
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
    <View role="group" aria-label={thing.name}>
      <Touchable
        accessibilityHint="Adds one"
        onPress={() => count(1)}
        style={styles.row}
      >
        <View style={[styles.tally, item && styles.counted]}>
          {item ? (
            <Text figures variant="strong" colour="onAction" selectable={false}>
              {item.count}
            </Text>
          ) : (
            <Icon name="add" colour="action" />
          )}
        </View>
        <Stack fill gap="none">
          <Text weight="medium" selectable={false}>
            {thing.name}
          </Text>
          <Text variant="caption" colour="muted" selectable={false}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      </Touchable>
      {item && (
        <Row gap="none" style={styles.buttons}>
          <IconButton
            icon="remove-circle-outline"
            label={`One fewer: ${thing.name}`}
            onPress={() => count(-1)}
          />
          <IconButton
            icon="options-outline"
            label={`Details: ${thing.name}`}
            onPress={onDetails}
          />
        </Row>
      )}
    </View>
  );
}

const TALLY = 36;

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    // The buttons' place never counts, so that they neither appear under a tapping finger nor rewrap the name.
    marginRight: 2 * target.min + space.xs,
    paddingLeft: 12,
    paddingVertical: space.sm,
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
  buttons: { position: 'absolute', top: 0, bottom: 0, right: space.xs },
}));
