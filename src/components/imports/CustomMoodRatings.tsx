import type React from 'react';

import { AppText, Card, CardRows, RatingScale, SectionHeader } from '@/components/common';
import { RATING_WORDS } from '@/domain/checkIns/checkInText';
import type { CustomMood, MoodRatings } from '@/domain/imports/moodRatings';
import { formatCount, joinParts } from '@/utils/text';

interface CustomMoodRatingsProps {
  moods: readonly CustomMood[];
  ratings: MoodRatings;
  onChange: (ratings: MoodRatings) => void;
}

export const CustomMoodRatings: React.FC<CustomMoodRatingsProps> = ({
  moods,
  ratings,
  onChange,
}) => (
  <>
    <SectionHeader title="Rate your own moods" />
    <AppText variant="caption">
      The file has only their names. Rate each from 1 (very low) to 5 (very good), or leave it out.
      A day with several moods gets their average.
    </AppText>
    <Card>
      <CardRows>
        {moods.map(({ label, entryCount }) => (
          <RatingScale
            key={label}
            label={label}
            words={RATING_WORDS.mood}
            hint={joinParts([formatCount(entryCount, 'entry', 'entries'), 'Not rated'])}
            value={ratings.get(label) ?? null}
            onChange={rating => onChange(new Map(ratings).set(label, rating))}
          />
        ))}
      </CardRows>
    </Card>
  </>
);
