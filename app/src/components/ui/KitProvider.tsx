import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { restoreAppearance, useAppearance } from '../../theme/appearance';
import { paperTheme } from '../../theme/libraryThemes';
import { DARK, LIGHT } from '../../theme/palettes';
import { CurrentTheme } from '../../theme/useTheme';
import { ConfirmHost } from './Confirm';
import { Icon, type IconName } from './Icon';
import { KeyboardRoom } from './KeyboardRoom';
import { useOpenOverlays } from './openOverlays';
import { ToastHost } from './Toasts';

const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => (
    <Icon name={name as IconName} size={size} tint={color} />
  ),
};

export function KitProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const { appearance } = useAppearance();
  const system = useColorScheme();
  const theme =
    (appearance === 'system' ? system : appearance) === 'dark' ? DARK : LIGHT;
  const paper = useMemo(() => paperTheme(theme), [theme]);
  const covered = useOpenOverlays(open => open.length > 0);
  useEffect(() => void restoreAppearance(), []);

  if (!appearance) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <CurrentTheme value={theme}>
        <KeyboardRoom>
          <PaperProvider theme={paper} settings={PAPER_SETTINGS}>
            <StatusBar
              barStyle={theme.dark ? 'light-content' : 'dark-content'}
            />
            <View
              accessibilityElementsHidden={covered}
              importantForAccessibility={
                covered ? 'no-hide-descendants' : 'auto'
              }
              collapsable={false}
              style={styles.fill}
            >
              {children}
            </View>
            <ConfirmHost />
            <ToastHost />
          </PaperProvider>
        </KeyboardRoom>
      </CurrentTheme>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
