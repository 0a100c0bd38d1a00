import { ROLE_LABELS } from '@vanbook/core/records/labels';
import { useContext, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, Icon, Logo, Stack, Text, Touchable } from '../components/ui';
import { Destinations, type Destination } from '../components/ui/destinations';
import { useBusiness, useMe } from '../hooks/useBusiness';
import { radius, space, target, themedStyles } from '../theme';

// The account's own screens are behind the person's name, at the foot.
const GROUPS = ['Tabs', 'Work', 'Business'] as const;

interface SideBarProps {
  current: string | undefined;
  onOpen: (destination: Pick<Destination, 'name' | 'inTabs'>) => void;
}

export function SideBar({ current, onOpen }: SideBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const me = useMe();
  const business = useBusiness();
  const destinations = useContext(Destinations).filter(
    ({ name }) => name !== 'More',
  );

  function renderLink(destination: Destination): ReactElement {
    const active = destination.name === current;
    const tone = active ? 'success' : undefined;
    return (
      <Touchable
        key={destination.name}
        role="link"
        aria-current={active && 'page'}
        onPress={() => onOpen(destination)}
        style={[styles.link, active && styles.active]}
      >
        <Icon
          name={active ? destination.activeIcon : destination.icon}
          tone={tone}
        />
        <Text
          variant="small"
          weight={active ? 'semibold' : 'medium'}
          colour="secondary"
          tone={tone}
        >
          {destination.title}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.brand}>
        <Logo size={36} />
        <Stack fill gap="none">
          <Text weight="bold">Vanbook</Text>
          <Text variant="caption" colour="muted" numberOfLines={1}>
            {business.name}
          </Text>
        </Stack>
      </View>
      <ScrollView contentContainerStyle={styles.links}>
        {GROUPS.map(group => {
          const links = destinations.filter(
            destination => destination.group === group,
          );
          return (
            links.length > 0 && (
              <View key={group}>
                {group !== 'Tabs' && (
                  <Text variant="overline" colour="muted" style={styles.group}>
                    {group}
                  </Text>
                )}
                {links.map(renderLink)}
              </View>
            )
          );
        })}
      </ScrollView>
      <View style={styles.foot}>
        <Touchable
          role="link"
          onPress={() => onOpen({ name: 'More', inTabs: true })}
          style={[
            styles.link,
            styles.person,
            current === 'More' && styles.active,
          ]}
        >
          <Avatar name={me.name} colour={me.colour} size={32} />
          <Stack fill gap="none">
            <Text variant="label" numberOfLines={1}>
              {me.name}
            </Text>
            <Text variant="caption" colour="muted">
              {ROLE_LABELS[me.role]}
            </Text>
          </Stack>
          <View role="img" aria-label="More">
            <Icon name="ellipsis-horizontal" size={16} />
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours, tones }) => ({
  bar: {
    width: 208,
    borderRightWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 84,
    paddingHorizontal: space.md,
  },
  links: { gap: 12, paddingHorizontal: space.sm, paddingBottom: space.sm },
  group: { paddingHorizontal: 12, paddingVertical: space.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: target.min,
    paddingHorizontal: 12,
    borderRadius: radius.md,
  },
  active: { backgroundColor: tones.success.soft },
  foot: { padding: space.sm, borderTopWidth: 1, borderColor: colours.border },
  person: { minHeight: target.main, paddingHorizontal: space.sm },
}));
