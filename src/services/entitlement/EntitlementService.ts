export interface EntitlementService {
  getOffers: () => Promise<unknown[]>;
}
