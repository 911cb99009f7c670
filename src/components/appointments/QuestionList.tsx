import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common';
import { SPACING } from '@/theme';

interface QuestionListProps {
  questions: readonly string[];
}

export const QuestionList: React.FC<QuestionListProps> = ({ questions }) =>
  questions.map((question, index) => (
    <View key={index} accessible style={styles.row}>
      <AppText variant="strong" tone="accent" style={styles.number}>{`${index + 1}.`}</AppText>
      <AppText>{question}</AppText>
    </View>
  ));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  number: { flexShrink: 0, minWidth: SPACING.lg },
});
