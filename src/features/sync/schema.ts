import { z } from 'zod';

import { archiveRecordSchema, createFieldSchema } from '@/features/memories/records/schema';
import { settingsSchema } from '@/lib/settings/settingsStore';

export const SETTINGS_RECORD_ID = 'settings';

export const settingsRecordSchema = z.object({
  kind: z.literal('settings'),
  id: z.literal(SETTINGS_RECORD_ID),
  fields: z.object({
    montageSeconds: createFieldSchema(settingsSchema.shape.montageSeconds.unwrap()),
  }),
});

export const syncRecordSchema = z.union([archiveRecordSchema, settingsRecordSchema]);

export const webDavAccountSchema = z.object({
  provider: z.literal('webdav'),
  /** The collection that holds the app's directory. It ends with a slash. */
  url: z.string().startsWith('https://').endsWith('/'),
  userName: z.string(),
  password: z.string(),
});
