import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import type { Client } from './api.ts';

/** Noise, so that no two are alike. */
export const anImage = (width = 64, height = 48) =>
  sharp(randomBytes(width * height * 3), {
    raw: { width, height, channels: 3 },
  });

export const aJpeg = (width?: number, height?: number) =>
  anImage(width, height).jpeg().toBuffer();

/** The file goes first, where the app sends it last. */
export async function postPhoto(
  member: Client,
  jobId: string,
  file: Buffer,
  fields: Record<string, string> = {},
) {
  const { id = randomUUID() } = fields;
  const form = new FormData();
  form.append('file', new Blob([file], { type: 'image/jpeg' }), 'photo.jpg');
  for (const [name, value] of Object.entries({ ...fields, id, jobId }))
    form.append(name, value);
  return { id, ...(await member.post('/photos', form)) };
}

export const filesUnder = (folder: string) =>
  (existsSync(folder)
    ? readdirSync(folder, { recursive: true, encoding: 'utf8' })
    : []
  )
    .map(name => join(folder, name))
    .filter(path => statSync(path, { throwIfNoEntry: false })?.isFile())
    .sort();
