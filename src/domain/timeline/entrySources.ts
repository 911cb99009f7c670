import type { RecordCollections } from '../records/records';

export type EntrySources = Pick<
  RecordCollections,
  'checkIns' | 'medications' | 'appointments' | 'samples'
>;
