import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo, Stack, Text } from '../../components/ui';
import { space, widths } from '../../theme';

interface DoorwayProps {
  title: string;
  line: string;
  width?: 'card' | 'dialog';
  children?: ReactNode;
}

/** The frame of every screen that comes before the app itself. */
export function Doorway({
  title,
  line,
  width = 'card',
  children,
}: DoorwayProps): ReactElement {
  return (
    <SafeAreaView role="main" style={styles.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.centre}
      >
        <Stack style={[styles.column, { maxWidth: widths[width] }]}>
          <Stack gap="xs" align="center" style={styles.heading}>
            <Logo size={72} />
            <Text
              role="heading"
              aria-level={1}
              variant="title"
              align="center"
              style={styles.title}
            >
              {title}
            </Text>
            <Text colour="muted" align="center">
              {line}
            </Text>
          </Stack>
          {children}
        </Stack>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
  },
  column: { width: '100%' },
  heading: { marginBottom: space.sm },
  title: { marginTop: 12 },
});
