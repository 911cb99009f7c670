export interface AppointmentParamList {
  AppointmentDetail: { appointmentId: string };
  AppointmentEdit: { appointmentId: string } | undefined;
}

export const appointmentRoutes = null;
