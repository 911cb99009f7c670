import { z } from 'zod';

import { createTextSchema, NAME_MAX_LENGTH } from '../forms/fieldSchemas';

export const reportFormSchema = z.object({
  personName: createTextSchema(NAME_MAX_LENGTH),
  excludedSectionKeys: z.array(z.string()),
  excludedMedicationIds: z.array(z.string()),
});

export type ReportFormValues = z.infer<typeof reportFormSchema>;
