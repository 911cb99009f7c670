import { buildCheckIn } from '@tests/support/builders';

import { listSymptomSuggestions } from '../symptomSuggestions';

describe('listSymptomSuggestions', () => {
  it('lists recorded symptoms by recency, then those of the life stage', () => {
    const checkIns = ['Restless legs', 'Headache'].map(name =>
      buildCheckIn({ symptoms: [{ name, severity: 1 }] })
    );

    expect(listSymptomSuggestions(checkIns, 'Pregnancy').slice(0, 3)).toEqual([
      'Headache',
      'Restless legs',
      'Nausea',
    ]);
  });

  it('hides no symptom in any stage', () => {
    expect(listSymptomSuggestions([], 'After menopause').sort()).toEqual(
      listSymptomSuggestions([], 'My own stage').sort()
    );
  });
});
