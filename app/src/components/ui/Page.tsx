import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView } from 'react-native';
import { useDesk } from '../../hooks/useDesk';
import { radius, shadows, space, themedStyles, widths } from '../../theme';
import { Button, IconButton, type Action } from './Button';
import { Box } from './elements';
import { Icon } from './Icon';
import { Columns, Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Placement {
  title: string;
  /** Absent on a screen that the tabs or the side bar lead to. */
  goBack?: () => void;
  /** Ends the title bar of every such screen. */
  commonActions?: ReactNode;
}

/** What the navigator tells a page about where it stands. */
export const PagePlacement = createContext<Placement>({ title: '' });

/** The room at each side of a page. */
export const useGutter = (): number => (useDesk() ? space.lg : space.md);

export interface PageProps {
  /** The screen's registered title, unless given. */
  title?: string;
  subtitle?: string;
  /** At the right of the title bar. */
  actions?: ReactNode;
  /** A floating "+" on a phone, and a button in the title bar at a desk. */
  add?: Action | false;
  /** Pinned under the title: a search field, filter chips. */
  toolbar?: ReactNode;
  /** Pinned at the bottom: the one next action. */
  footer?: ReactNode;
  /** Above the footer, or beside it at a desk: a running total. */
  summary?: ReactNode;
  width?: 'form' | 'list' | 'detail' | 'full';
  /** False gives the children the whole area, unpadded, to scroll for themselves. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Page({
  title,
  subtitle,
  actions,
  add,
  toolbar,
  footer,
  summary,
  width = 'list',
  scroll = true,
  children,
}: PageProps): ReactElement {
  const styles = useStyles();
  const desk = useDesk();
  const { goBack, commonActions, ...placement } = useContext(PagePlacement);
  const column = [
    styles.column,
    desk && styles.deskColumn,
    { maxWidth: widths[width] },
  ];
  const padded = [column, { paddingHorizontal: useGutter() }];
  // From one tab to the next, the title and the bell stay where they are.
  const topLevel =
    !goBack && (desk ? width !== 'full' && styles.wide : styles.fromTop);

  return (
    <Box style={styles.fill}>
      <Row
        gap="xs"
        style={[padded, styles.titleBar, desk && styles.deskTitleBar, topLevel]}
      >
        {goBack && (
          <Box style={styles.back}>
            <IconButton
              icon="arrow-back"
              label="Back"
              colour="text"
              onPress={goBack}
            />
          </Box>
        )}
        <Stack
          fill
          gap="none"
          style={desk ? styles.deskTitles : !goBack && styles.tabTitles}
        >
          <Text
            role="heading"
            aria-level={1}
            variant={goBack && !desk ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {title ?? placement.title}
          </Text>
          {!!subtitle && (
            <Text variant="small" colour="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Stack>
        <Row gap={desk ? 'sm' : 'none'} style={!desk && styles.actions}>
          {actions}
          {commonActions}
          {add && desk && <Button icon="add" {...add} />}
        </Row>
      </Row>
      {!!toolbar && <Box style={[padded, styles.toolbar]}>{toolbar}</Box>}
      <Box style={styles.fill}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              padded,
              styles.content,
              add && styles.clearOfAdd,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <Box style={[column, styles.fill]}>{children}</Box>
        )}
        {add && !desk && (
          <Touchable
            aria-label={add.label}
            onPress={add.onPress}
            style={styles.add}
          >
            <Icon name={add.icon ?? 'add'} size={28} colour="onAction" />
          </Touchable>
        )}
      </Box>
      {!!footer && (
        <Box style={styles.footer}>
          <Stack
            gap={desk ? 'lg' : 'sm'}
            style={[padded, desk && styles.deskFooter]}
          >
            {summary}
            <Stack gap="sm" style={desk && styles.deskButtons}>
              {footer}
            </Stack>
          </Stack>
        </Box>
      )}
    </Box>
  );
}

/** A page whose child is a `PagedList`. */
export function ListPage(props: PageProps): ReactElement {
  return <Page width="detail" scroll={false} {...props} />;
}

interface DetailPageProps extends PageProps {
  /** The card across the top. */
  header?: ReactNode;
  /** The second column at a desk. On a phone it comes last. */
  side?: ReactNode;
}

export function DetailPage({
  header,
  side,
  children,
  ...page
}: DetailPageProps): ReactElement {
  return (
    <Page width="detail" {...page}>
      {header}
      {side ? <Columns side={side}>{children}</Columns> : children}
    </Page>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  deskColumn: { alignSelf: 'flex-start' },
  wide: { maxWidth: widths.detail },
  fromTop: { alignItems: 'flex-start' },
  titleBar: { minHeight: 60, paddingVertical: space.sm },
  deskTitleBar: { minHeight: 76, paddingVertical: space.md },
  tabTitles: { paddingTop: 7 },
  deskTitles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
  },
  back: { marginLeft: -10 },
  actions: { marginRight: -space.sm },
  toolbar: { gap: space.sm, paddingBottom: 12 },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  clearOfAdd: { paddingBottom: 88 },
  add: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    backgroundColor: colours.action,
    boxShadow: shadows.floating,
  },
  footer: {
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
  deskFooter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  deskButtons: { width: widths.card, flexShrink: 1 },
}));
