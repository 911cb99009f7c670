import { z } from 'zod';

import { instantSchema } from '../time/timeSchemas';

export const idSchema = z.string().min(1);

export const baseRecordSchema = z.object({ id: idSchema, updatedAt: instantSchema });

export type BaseRecord = z.infer<typeof baseRecordSchema>;
