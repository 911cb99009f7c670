export interface MedicationParamList {
  MedicationDetail: { medicationId: string };
  MedicationEdit: { medicationId: string } | undefined;
  DoseEdit: { doseLogId: string };
}

export const medicationRoutes = null;
