import { z } from 'zod';

/** `GET /backups`, for owners. */
export const backupStatusSchema = z.object({
  /** When the newest backup that was read back whole was made. */
  lastGoodAt: z.string().nullable(),
  /** How many photos it lacks, because their files were missing or damaged. */
  lostPhotos: z.int(),
  nextAt: z.string(),
  /** Only while no backup has succeeded since. */
  failure: z.object({ at: z.string(), message: z.string() }).nullable(),
});
export type BackupStatus = z.infer<typeof backupStatusSchema>;

/** `POST /download`. For a few minutes, a GET of the path gives all that the business holds, as a zip file. */
export const downloadSchema = z.object({ path: z.string() });
export type Download = z.infer<typeof downloadSchema>;
