import { ROLE_LABELS } from '@vanbook/core/records/labels';
import { memo, useContext, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Avatar,
  Box,
  Icon,
  Logo,
  Row,
  Stack,
  Text,
  Touchable,
} from '../components/ui';
import { Destinations, type Destination } from '../components/ui/destinations';
import { useBusiness, useMe } from '../hooks/useBusiness';
import { radius, space, target, themedStyles } from '../theme';

// The account's own screens are behind the person's name, at the foot.
const GROUPS = ['Tabs', 'Work', 'Business'] as const;

/** In a lower window, as on a laptop, the links close up so that all of them show. */
const ROOMY_HEIGHT = 800;
/** In a narrower window, as on a tablet, each word goes under its icon and leaves the page more room. */
const ROOMY_WIDTH = 1200;

interface SideBarProps {
  current: string | undefined;
  onOpen: (destination: Pick<Destination, 'name' | 'inTabs'>) => void;
}

interface LinkProps extends Pick<SideBarProps, 'onOpen'> {
  destination: Destination;
  active: boolean;
  slim: boolean;
  height: number;
}

const Link = memo(
  ({ destination, active, slim, height, onOpen }: LinkProps): ReactElement => {
    const styles = useStyles();
    const tone = active ? 'success' : undefined;
    return (
      <Touchable
        role="link"
        aria-current={active && 'page'}
        onPress={() => onOpen(destination)}
        style={[
          slim ? styles.slimLink : styles.link,
          { minHeight: height },
          active && styles.active,
        ]}
      >
        <Icon
          name={active ? destination.activeIcon : destination.icon}
          tone={tone}
        />
        <Text
          variant={slim ? 'caption' : 'small'}
          align={slim ? 'center' : undefined}
          weight={active ? 'semibold' : 'medium'}
          colour="secondary"
          tone={tone}
        >
          {destination.title}
        </Text>
      </Touchable>
    );
  },
);

export function SideBar({ current, onOpen }: SideBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const me = useMe();
  const { width, height } = useWindowDimensions();
  const slim = width < ROOMY_WIDTH;
  const linkHeight = height < ROOMY_HEIGHT ? target.dense + 2 : target.min;
  const business = useBusiness();
  const destinations = useContext(Destinations).filter(
    ({ name }) => name !== 'More',
  );

  return (
    <Box
      role="navigation"
      style={[
        styles.bar,
        slim && styles.slimBar,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Box style={slim ? styles.slimBrand : styles.brand}>
        <Logo size={36} />
        {!slim && (
          <Stack fill gap="none">
            <Text weight="bold">Vanbook</Text>
            <Text variant="caption" colour="muted" numberOfLines={1}>
              {business.name}
            </Text>
          </Stack>
        )}
      </Box>
      <ScrollView
        contentContainerStyle={slim ? styles.slimLinks : styles.links}
      >
        {GROUPS.map(group => {
          const links = destinations.filter(
            destination => destination.group === group,
          );
          return (
            links.length > 0 && (
              <Box key={group} style={slim && styles.slimGroup}>
                {!slim && group !== 'Tabs' && (
                  <Text variant="overline" colour="muted" style={styles.group}>
                    {group}
                  </Text>
                )}
                {links.map(destination => (
                  <Link
                    key={destination.name}
                    destination={destination}
                    active={destination.name === current}
                    slim={slim}
                    height={linkHeight}
                    onOpen={onOpen}
                  />
                ))}
              </Box>
            )
          );
        })}
      </ScrollView>
      <Box style={styles.foot}>
        <Touchable
          role="link"
          onPress={() => onOpen({ name: 'More', inTabs: true })}
          style={[
            slim ? styles.slimLink : styles.link,
            styles.person,
            current === 'More' && styles.active,
          ]}
        >
          <Avatar name={me.name} colour={me.colour} size={slim ? 28 : 32} />
          {slim ? (
            <Text variant="caption" colour="secondary">
              More
            </Text>
          ) : (
            <Stack fill gap="none">
              <Text variant="label" numberOfLines={1}>
                {me.name}
              </Text>
              <Row spread>
                <Text variant="caption" colour="muted">
                  {ROLE_LABELS[me.role]}
                </Text>
                <Box role="img" aria-label="More">
                  <Icon name="ellipsis-horizontal" size={16} />
                </Box>
              </Row>
            </Stack>
          )}
        </Touchable>
      </Box>
    </Box>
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
    minHeight: 76,
    paddingHorizontal: space.md,
  },
  links: { gap: 12, paddingHorizontal: space.sm, paddingBottom: space.sm },
  group: { paddingHorizontal: 12, paddingVertical: space.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: radius.md,
  },
  slimBar: { width: 108 },
  slimBrand: { alignItems: 'center', paddingVertical: 12 },
  slimLinks: { paddingHorizontal: space.xs },
  slimGroup: {
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
  slimLink: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  active: { backgroundColor: tones.success.soft },
  foot: { padding: space.sm, borderTopWidth: 1, borderColor: colours.border },
  person: {
    minHeight: target.main,
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
}));
