import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { toastError } from '../../store/toasts';
import { radius, shadows, space, target, themedStyles } from '../../theme';
import { IconButton, type Action } from './Button';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Overlay } from './Overlay';
import { Backdrop } from './Panel';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MENU_WIDTH = 260;

export interface MenuItem extends Action {
  danger?: boolean;
  disabledReason?: string | false | null;
}

interface OverflowMenuProps {
  label?: string;
  items: readonly (MenuItem | false | null | undefined)[];
}

function MenuChoice({
  label,
  icon,
  danger,
  disabledReason,
  onPress,
}: MenuItem): ReactElement {
  const styles = useStyles();
  const ink = danger ? 'danger' : 'text';
  const colour = disabledReason ? 'muted' : ink;
  return (
    <Touchable
      role="menuitem"
      disabled={!!disabledReason}
      onPress={onPress}
      style={styles.item}
    >
      {icon && <Icon name={icon} colour={colour} />}
      <Stack fill gap="none">
        <Text colour={colour}>{label}</Text>
        {!!disabledReason && (
          <Text variant="caption" colour="muted">
            {disabledReason}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

export function OverflowMenu({
  label = 'More actions',
  items,
}: OverflowMenuProps): ReactElement | null {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const anchor = useRef<View>(null);
  const chosen = useRef<MenuItem>(undefined);
  const [place, setPlace] = useState<ViewStyle>();
  const offered = items.filter(item => !!item);
  const close = (): void => setPlace(undefined);

  function open(): void {
    setPlace({ opacity: 0 });
    anchor.current?.measureInWindow((x, y, width, height) => {
      const left = Math.max(space.sm, x + width - MENU_WIDTH);
      const below = screen.height - y - height;
      const side =
        below > y ? { top: y + height } : { bottom: screen.height - y };
      setPlace({ left, ...side, maxHeight: Math.max(below, y) - space.xxl });
    });
  }

  function choose(item: MenuItem): void {
    chosen.current = item;
    close();
  }

  // A closing menu hands the focus back to its button, so it goes first, or a sheet that opens would lose the cursor.
  useEffect(() => {
    const item = chosen.current;
    chosen.current = undefined;
    (async () => item?.onPress())().catch(toastError);
  }, [place]);

  if (offered.length === 0) return null;
  return (
    <View ref={anchor} collapsable={false}>
      <IconButton icon="ellipsis-horizontal" label={label} onPress={open} />
      {place && (
        <Overlay label={label} onClose={close}>
          <Backdrop clear onPress={close} />
          <ScrollView role="menu" style={[styles.menu, place]}>
            {offered.map(item => (
              <MenuChoice
                key={item.label}
                {...item}
                onPress={() => choose(item)}
              />
            ))}
          </ScrollView>
        </Overlay>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.raised,
    boxShadow: shadows.floating,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: target.min + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
}));
