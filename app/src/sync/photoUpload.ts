import { z } from 'zod';
import type { ServerClient } from '../api/ServerClient';
import type { PhotoUpload } from '../repositories/photoUploads';
import { refusalIn } from './upload';

const UPLOAD_TIMEOUT_MS = 180_000;

/** Sends one photo's file. Gives the server's refusal, if it has one. */
export function uploadPhoto(
  client: ServerClient,
  { id, jobId, noteId, createdAt }: PhotoUpload,
  file: Blob,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<PhotoUpload['refusal']> {
  const data = new FormData();
  data.append('id', id);
  data.append('jobId', jobId);
  data.append('at', createdAt);
  if (noteId) data.append('noteId', noteId);
  data.append('file', file);
  return client
    .call(z.object({}), {
      method: 'POST',
      url: '/photos',
      data,
      // Without it axios sends React Native's FormData as a URL-encoded form.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    })
    .then(() => undefined, refusalIn);
}
