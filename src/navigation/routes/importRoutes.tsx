export interface ImportParamList {
  HealthImport: undefined;
  FileImport: undefined;
}

export const importRoutes = null;
