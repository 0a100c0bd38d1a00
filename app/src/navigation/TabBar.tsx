import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useContext, type ReactElement } from 'react';
import { Box, Icon, Text, Touchable } from '../components/ui';
import { Destinations, type Destination } from '../components/ui/destinations';
import { useDesk } from '../hooks/useDesk';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen';
import { themedStyles } from '../theme';

interface TabProps extends Destination, Pick<BottomTabBarProps, 'navigation'> {
  active: boolean;
}

const Tab = memo(
  ({
    name,
    title,
    icon,
    activeIcon,
    active,
    navigation,
  }: TabProps): ReactElement => {
    const styles = useStyles();
    const colour = active ? 'action' : 'muted';
    return (
      <Touchable
        role="tab"
        aria-selected={active}
        onPress={() => navigation.navigate<string>(name)}
        style={styles.tab}
      >
        <Icon name={active ? activeIcon : icon} size={24} colour={colour} />
        <Text
          variant="caption"
          weight={active ? 'semibold' : 'medium'}
          colour={colour}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {title}
        </Text>
      </Touchable>
    );
  },
);

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const tabs = useContext(Destinations).filter(({ group }) => group === 'Tabs');
  const typing = useKeyboardOpen();
  if (useDesk()) return null;
  if (typing) return <Box style={{ height: insets.bottom }} />;
  const current =
    tabs.find(({ name }) => name === state.routes[state.index]?.name)?.name ??
    'More';
  return (
    <Box
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {tabs.map(tab => (
        <Tab
          key={tab.name}
          {...tab}
          active={tab.name === current}
          navigation={navigation}
        />
      ))}
    </Box>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  tab: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
