import { z } from 'zod';

const FILE_HINT = 'Upload a file first, and give the address that came back.';

export const FILE_URL_PREFIX = '/api/files/';

export const fileUrlSchema = z
  .string({ error: FILE_HINT })
  .regex(new RegExp(`^${FILE_URL_PREFIX}[\\w-]{1,64}$`), FILE_HINT);

/** The answer to `POST /uploads`. */
export const uploadSchema = z.object({ fileUrl: z.string(), mime: z.string(), size: z.number() });
export type Upload = z.infer<typeof uploadSchema>;
