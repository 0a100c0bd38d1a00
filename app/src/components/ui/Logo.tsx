import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import { Box } from './elements';

// The same drawing as assets/logo.svg.
const VAN =
  'M21 27h31a5 5 0 0 1 5 5v4h9.5a6 6 0 0 1 4.8 2.4l7.5 10a6 6 0 0 1 1.2 3.6v7a4 4 0 0 1-4 4h-1a10 10 0 0 0-20 0H41a10 10 0 0 0-20 0h-1a4 4 0 0 1-4-4V32a5 5 0 0 1 5-5zM60 41v9h13.5l-6.2-8.3a2 2 0 0 0-1.5-.7zM27.6 41.9l5.5 5.5a2 2 0 0 0 2.8 0l10.5-10.5a2 2 0 0 0-2.8-2.8l-9.1 9.1-4.1-4.1a2 2 0 0 0-2.8 2.8zM24 63a7 7 0 1 0 14 0 7 7 0 0 0-14 0zM58 63a7 7 0 1 0 14 0 7 7 0 0 0-14 0z';

export function Logo({ size }: { size: number }): ReactElement {
  const { colours } = useTheme();
  return (
    <Box aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={colours.brand} />
        <Path d={VAN} fill={colours.onSolid} fillRule="evenodd" />
      </Svg>
    </Box>
  );
}
