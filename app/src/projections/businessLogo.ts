import type { Reader } from '../repositories/Reader';

export const businessLogo = async ({
  records,
}: Reader): Promise<string | null> =>
  (await records.all('logos'))[0]?.dataUri ?? null;
