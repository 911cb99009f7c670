import { SIGNAL_TYPES } from '@/domain/samples/healthSample';
import type { HealthSource } from '@/services/health/HealthSource';

interface HealthHarness {
  /** Has never been asked for access, and grants it when asked. */
  source: HealthSource;
  /** From `from` to `to`, the store holds every signal and more than 1,000 step samples. */
  from: Date;
  to: Date;
  setCondition: (condition: 'denied' | 'error' | 'second-page-error' | 'unavailable') => void;
  getPromptCount: () => number;
}

/** Declares the tests that every binding of `HealthSource` must pass. */
export function describeHealthSourceContract(createHarness: () => HealthHarness): void {
  async function createGrantedHarness(): Promise<HealthHarness> {
    const harness = createHarness();
    await harness.source.requestAccess(SIGNAL_TYPES);
    return harness;
  }

  describe('HealthSource contract', () => {
    it('is available on a device with a health store', async () => {
      expect(await createHarness().source.isAvailable()).toBe(true);
    });

    it('is unavailable on a device without a health store', async () => {
      const { source, setCondition } = createHarness();
      setCondition('unavailable');

      expect(await source.isAvailable()).toBe(false);
    });

    it('prompts from no method but requestAccess', async () => {
      const { source, from, to, getPromptCount } = createHarness();

      await Promise.all([
        source.isAvailable(),
        source.getHistoryStart(),
        source.read('steps', from, to),
      ]);

      expect(getPromptCount()).toBe(0);
    });

    it('reports a status for each requested type', async () => {
      const { requestAccess } = createHarness().source;

      const statusByType = await requestAccess(['body_mass', 'steps']);

      expect([...statusByType.keys()].sort()).toEqual(['body_mass', 'steps']);
    });

    it('does not report a refusal as granted', async () => {
      const { source, setCondition } = createHarness();
      setCondition('denied');

      expect((await source.requestAccess(['steps'])).get('steps')).toMatch(/denied|unknown/);
    });

    it('reads no samples after access is revoked', async () => {
      const { source, from, to, setCondition } = await createGrantedHarness();
      setCondition('denied');

      expect(await source.read('steps', from, to)).toEqual([]);
    });

    it.each([
      ['steps', /^count$/],
      ['resting_heart_rate', /^bpm$/],
      ['sleep_duration', /^min$/],
      ['body_mass', /^(kg|lb)$/],
      ['menstrual_flow', /^level$/],
    ] as const)('reads %s in the stored unit', async (type, unitPattern) => {
      const { source, from, to } = await createGrantedHarness();

      const samples = await source.read(type, from, to);

      expect(samples).not.toEqual([]);
      expect(
        samples.filter(sample => sample.type !== type || !unitPattern.test(sample.unit))
      ).toEqual([]);
    });

    it('reads only samples that start in the interval', async () => {
      const { source, from, to } = await createGrantedHarness();

      const starts = (await source.read('sleep_duration', from, to)).map(
        ({ start }) => new Date(start)
      );

      expect(starts.filter(start => start < from || start >= to)).toEqual([]);
    });

    it('reads every page, with each sample once', async () => {
      const { source, from, to } = await createGrantedHarness();

      const sourceIds = (await source.read('steps', from, to)).map(({ sourceId }) => sourceId);

      expect(sourceIds.length).toBeGreaterThan(1000);
      expect(new Set(sourceIds).size).toBe(sourceIds.length);
    });

    it('returns equal samples for a repeated read', async () => {
      const { source, from, to } = await createGrantedHarness();
      const expectedSamples = await source.read('body_mass', from, to);

      expect(await source.read('body_mass', from, to)).toEqual(expectedSamples);
    });

    it.each(['error', 'second-page-error'] as const)('rejects a read on %s', async condition => {
      const { source, from, to, setCondition } = await createGrantedHarness();
      setCondition(condition);

      await expect(source.read('steps', from, to)).rejects.toThrow();
    });
  });
}
