import type { ChangeContext } from '@/domain/records/changeContext';
import type { Services } from '@/services/Services';

export function getChangeContext({
  clock,
  createId,
}: Pick<Services, 'clock' | 'createId'>): ChangeContext {
  return { now: clock.getNow(), createId };
}
