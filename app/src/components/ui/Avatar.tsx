import type { Member } from '@vanbook/core/records/team';
import { memo, type ReactElement } from 'react';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { Box, Initials } from './elements';
import { Text } from './Text';

function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  return [letters[0], ...letters.slice(1).slice(-1)].join('').toUpperCase();
}

interface AvatarProps {
  name: string;
  /** A member's colour. Anyone else is grey. */
  colour?: string;
  size?: number;
}

export const Avatar = memo(
  ({ name, colour, size = 36 }: AvatarProps): ReactElement => {
    const { colours, tones } = useTheme();
    return (
      <Initials
        label={initialsOf(name)}
        size={size}
        fontSize={size * 0.4}
        color={colour ? colours.onSolid : tones.neutral.text}
        backgroundColor={colour ?? tones.neutral.soft}
      />
    );
  },
);

interface AvatarsProps {
  members: readonly Pick<Member, 'name' | 'colour'>[];
  size?: number;
  /** The rest are counted. */
  most?: number;
}

export function Avatars({
  members,
  size = 28,
  most = 4,
}: AvatarsProps): ReactElement | null {
  const styles = useStyles();
  if (members.length === 0) return null;
  return (
    <Box
      accessible
      role="img"
      aria-label={members.map(member => member.name).join(', ')}
      style={styles.row}
    >
      {members.slice(0, most).map((member, index) => (
        <Box key={index} style={[styles.ring, index > 0 && styles.overlap]}>
          <Avatar name={member.name} colour={member.colour} size={size} />
        </Box>
      ))}
      {members.length > most && (
        <Text variant="caption" colour="muted">
          +{members.length - most}
        </Text>
      )}
    </Box>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  ring: {
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colours.card,
  },
  overlap: { marginLeft: -space.xs },
}));
