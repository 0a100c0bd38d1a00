import type { Notice } from '../../repositories/notices';
import type { Reader } from '../../repositories/Reader';

export const latestNotices = ({ sql }: Reader): Promise<Notice[]> =>
  sql('SELECT * FROM notices ORDER BY rowid DESC');

export const unseenCount = async ({ sql }: Reader): Promise<number> =>
  (await sql('SELECT 1 FROM notices WHERE seen = 0')).length;
