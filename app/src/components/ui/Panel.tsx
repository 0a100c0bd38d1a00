import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { space, themedStyles } from '../../theme';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export interface PanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Pinned under the title, such as a search field. */
  toolbar?: ReactNode;
  /** Pinned at the bottom. */
  footer?: ReactNode;
  /** The content runs from edge to edge, as menu rows do. */
  flush?: boolean;
  children?: ReactNode;
}

/** What a dialog and a sheet both hold: a title, content that scrolls, and a footer. */
export function Panel({
  title,
  subtitle,
  onClose,
  toolbar,
  footer,
  flush,
  children,
}: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Row align="flex-start" style={styles.heading}>
        <Stack fill gap="none" style={styles.titles}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" colour="muted">
              {subtitle}
            </Text>
          )}
        </Stack>
        <IconButton icon="close" label="Close" onPress={() => void onClose()} />
      </Row>
      {!!toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      {!!children && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={flush ? styles.flush : styles.content}
        >
          {children}
        </ScrollView>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

/** Closes an overlay on a tap outside it. Keyboards and screen readers have Escape, so it takes no focus. */
export function Backdrop({
  onPress,
  clear,
}: {
  onPress: () => void;
  clear?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      {...(Platform.OS === 'web'
        ? { onClick: () => onPress() }
        : {
            onStartShouldSetResponder: () => true,
            onResponderRelease: () => onPress(),
          })}
      style={[StyleSheet.absoluteFill, !clear && styles.backdrop]}
    />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  heading: { padding: space.sm, paddingLeft: space.md },
  titles: { paddingTop: 9 },
  toolbar: {
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    gap: space.sm,
  },
  content: { padding: space.md, paddingTop: space.xs, gap: space.md },
  flush: { paddingBottom: space.sm },
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: 12,
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
  backdrop: { backgroundColor: colours.backdrop },
}));
