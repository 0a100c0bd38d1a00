import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Box } from './elements';

const BODY =
  'M88 368H64a40 40 0 0 1-40-40V144a48 48 0 0 1 48-48h250a48 48 0 0 1 39 20l77 108 23 8a40 40 0 0 1 27 38v58a40 40 0 0 1-40 40h-24M200 368h112';
const WINDOW = 'M280 96v104a24 24 0 0 0 24 24h134';
const WHEELS =
  'M92 368a52 52 0 1 0 104 0 52 52 0 0 0-104 0M316 368a52 52 0 1 0 104 0 52 52 0 0 0-104 0';

/** Ionicons has no van, so this one is drawn on its grid and with its line. */
export function VanIcon({
  size,
  color,
}: {
  size: number;
  color: string;
}): ReactElement {
  return (
    <Box aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 512 512">
        <Path
          d={BODY + WINDOW + WHEELS}
          fill="none"
          stroke={color}
          strokeWidth={32}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Box>
  );
}
