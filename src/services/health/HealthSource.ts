export interface HealthSource {
  isAvailable: () => Promise<boolean>;
}
