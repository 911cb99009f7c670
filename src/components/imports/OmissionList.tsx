import type React from 'react';
import { View } from 'react-native';

import { AppText, Card, CardRows, SectionHeader } from '@/components/common';
import { describeOmission } from '@/domain/imports/importText';
import type { Omission } from '@/domain/imports/omissions';

interface OmissionListProps {
  omissions: readonly Omission[];
}

export const OmissionList: React.FC<OmissionListProps> = ({ omissions }) => (
  <>
    <SectionHeader title="Left out" />
    <Card>
      <CardRows>
        {omissions.map(describeOmission).map(({ title, message }) => (
          <View key={title} accessible>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption">{message}</AppText>
          </View>
        ))}
      </CardRows>
    </Card>
  </>
);
