import { describeHealthSourceContract } from '@tests/contracts/healthSourceContract';

import { createFakeServices } from '../services.fake';

describeHealthSourceContract(() => {
  const { health } = createFakeServices();
  return {
    source: health,
    from: new Date('2026-12-01T00:00'),
    to: new Date('2027-01-01T00:00'),
    setCondition: health.setMode,
    getPromptCount: () => health.promptCount,
  };
});
