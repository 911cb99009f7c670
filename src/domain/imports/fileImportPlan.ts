import { findDailyCheckIn } from '../checkIns/checkInChanges';
import type { ChangeContext } from '../records/changeContext';
import type { RecordChanges } from '../records/recordChanges';
import type { RecordCollections } from '../records/records';
import type { DailySample } from '../samples/dailySample';
import { planSampleImport } from '../samples/sampleImport';
import { indexStoredSamples, isLargerTotal } from '../samples/storedSamples';
import { toLocalDate, type LocalDate } from '../time/localDate';

import { ANSWER_FIELDS, isAnswered, planCheckInImport, toImportedAnswers } from './checkInImport';
import { getMoodRating, type MoodRatings } from './moodRatings';
import { createOmissionLog, type Omission, type OmissionLog } from './omissions';
import type { ParsedImport } from './parsedImport';

type TargetName = 'checkIns' | 'events' | 'samples';
type TargetCollections = Pick<RecordCollections, TargetName>;

export interface FileImportPlan {
  changes: Required<Pick<RecordChanges, TargetName>>;
  omissions: Omission[];
}

function listNewSamples(
  records: TargetCollections,
  samples: readonly DailySample[],
  addOmission: OmissionLog['addOmission']
): DailySample[] {
  const storedSamplesBySourceId = indexStoredSamples(records.samples, samples);
  const newSamples: DailySample[] = [];
  for (const sample of samples) {
    const storedSample = storedSamplesBySourceId.get(sample.sourceId);
    const hasCheckInFlow =
      sample.type === 'menstrual_flow' &&
      isAnswered(findDailyCheckIn(records.checkIns, sample.localDate), 'flow');
    if (storedSample && !isLargerTotal(sample, storedSample)) {
      addOmission(storedSample.value === sample.value ? 'already_imported' : 'existing_answer');
    } else if (hasCheckInFlow) {
      addOmission('existing_answer');
    } else {
      newSamples.push(sample);
    }
  }
  return newSamples;
}

/** Plans the import of a parsed file. The preview and the commit both use this one plan. */
export function planFileImport(
  records: TargetCollections,
  parsedImport: ParsedImport,
  moodRatings: MoodRatings,
  context: ChangeContext
): FileImportPlan {
  const { addOmission, listOmissions } = createOmissionLog();
  const today = toLocalDate(context.now);

  function dropFutureItems<Item>(items: Item[], getDate: (item: Item) => LocalDate): Item[] {
    const pastItems = items.filter(item => getDate(item) <= today);
    addOmission('future_date', '', items.length - pastItems.length);
    return pastItems;
  }

  for (const label of parsedImport.days.flatMap(day => day.moodLabels)) {
    if (getMoodRating(label, moodRatings) === null) addOmission('unmapped_mood', label);
  }
  const answers = parsedImport.days
    .map(day => toImportedAnswers(day, moodRatings))
    .filter(dayAnswers => ANSWER_FIELDS.some(field => isAnswered(dayAnswers, field)));
  const pastAnswers = dropFutureItems(answers, ({ date }) => date);
  const checkInChanges = planCheckInImport(records.checkIns, pastAnswers, context, addOmission);

  const pastSamples = dropFutureItems(parsedImport.samples, ({ localDate }) => localDate);
  const newSamples = listNewSamples(records, pastSamples, addOmission);
  const sampleChanges = planSampleImport(records, newSamples, context).changes;

  return {
    changes: {
      checkIns: checkInChanges.checkIns,
      samples: sampleChanges.samples,
      events: checkInChanges.events.concat(sampleChanges.events),
    },
    omissions: [...listOmissions(), ...parsedImport.omissions],
  };
}
