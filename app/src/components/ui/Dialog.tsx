import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnShow } from '../../hooks/useOnShow';
import { radius, shadows, space, themedStyles, widths } from '../../theme';
import { Box } from './elements';
import { Overlay } from './Overlay';
import { Backdrop, Panel, type PanelProps } from './Panel';

export interface DialogProps extends PanelProps {
  width?: 'card' | 'dialog' | 'form';
  /** Keeps one height while its content changes, as in a search. */
  tall?: boolean;
}

/** Open for as long as it is rendered. */
export function Dialog({
  width = 'dialog',
  tall,
  ...panel
}: DialogProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!useOnShow()) return null;
  return (
    <Overlay label={panel.title} onClose={panel.onClose}>
      <Backdrop onPress={panel.onClose} />
      <Box
        style={[
          styles.centre,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <Box
          style={[
            styles.dialog,
            tall && styles.tall,
            { maxWidth: widths[width] },
          ]}
        >
          <Panel {...panel} />
        </Box>
      </Box>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    flexShrink: 1,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.raised,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  tall: { height: 600 },
}));
