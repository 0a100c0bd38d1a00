import type { Member } from '@vanbook/core/records/team';
import type { Reader } from '../../repositories/Reader';

export const allMembers = ({ rows }: Pick<Reader, 'rows'>): Promise<Member[]> =>
  rows('members', 'TRUE ORDER BY name COLLATE NOCASE');
