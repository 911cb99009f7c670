import { deduplicateNames, resolveName } from '@/utils/text';

import { createMonthlyQuery } from '../records/monthlyQuery';
import type { RecordCollections } from '../records/records';

import type { TimelineEvent } from './timelineEvent';

const listTagUses = createMonthlyQuery<TimelineEvent, string>(events =>
  events.flatMap(({ tags }) => tags)
);

/** Lists each tag once, starting with the tags of the newest event. */
export function listTags(events: RecordCollections['events']): string[] {
  return deduplicateNames([...new Set(listTagUses(events).reverse())]);
}

/** Splits `text` at commas and hash signs. A tag in `knownTags` keeps its known spelling. */
export function parseTags(text: string, knownTags: readonly string[]): string[] {
  const tags = text
    .split(/[,#]/)
    .map(tag => tag.trim())
    .filter(tag => tag !== '');
  return deduplicateNames(tags).map(tag => resolveName(tag, knownTags));
}

/** "#sleep #work" */
export function formatTags(tags: readonly string[]): string {
  return tags.map(tag => `#${tag}`).join(' ');
}
