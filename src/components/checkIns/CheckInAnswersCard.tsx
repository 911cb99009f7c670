import type React from 'react';
import { View } from 'react-native';

import { AppText, Card, LinkRow } from '@/components/common';
import type { CheckIn } from '@/domain/checkIns/checkIn';
import { describeCheckIn } from '@/domain/checkIns/checkInText';

interface CheckInAnswersCardProps {
  title: string;
  checkIn: CheckIn;
  /** Truncates each answer; defaults to no limit. */
  maxLineCount?: number;
  onEdit: () => void;
}

export const CheckInAnswersCard: React.FC<CheckInAnswersCardProps> = ({
  title,
  checkIn,
  maxLineCount,
  onEdit,
}) => (
  <Card title={title}>
    <View>
      {describeCheckIn(checkIn).map((line, index) => (
        <AppText key={index} variant="caption" numberOfLines={maxLineCount}>
          {line}
        </AppText>
      ))}
    </View>
    <LinkRow label="Edit check-in" onPress={onEdit} />
  </Card>
);
