import type React from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText, Button, Card, FormTextField, IconButton } from '@/components/common';
import type { QuestionsFormValues } from '@/domain/appointments/appointmentForms';
import { SPACING } from '@/theme';

/** Edits the `questions` field array of the enclosing `FormProvider`. */
export const QuestionFields: React.FC = () => {
  const { control } = useFormContext<QuestionsFormValues>();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'questions' });

  const handleMove = (fromIndex: number, toIndex: number) => {
    move(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(`Now question ${toIndex + 1} of ${fields.length}`);
  };

  return (
    <Card title="Questions to ask">
      <AppText variant="caption">Put the one that matters most to you first.</AppText>
      {fields.map((field, index) => (
        <View key={field.id} style={styles.question}>
          <FormTextField
            control={control}
            name={`questions.${index}.text`}
            label={`Question ${index + 1}`}
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
          />
          <View style={styles.actions}>
            <IconButton
              icon="arrow-up"
              label={`Move question ${index + 1} up`}
              isDisabled={index === 0}
              onPress={() => handleMove(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={`Move question ${index + 1} down`}
              isDisabled={index === fields.length - 1}
              onPress={() => handleMove(index, index + 1)}
            />
            <IconButton
              icon="trash-outline"
              label={`Remove question ${index + 1}`}
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      <Button
        variant="secondary"
        icon="add"
        label="Add a question"
        onPress={() => append({ text: '' })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  question: { gap: SPACING.sm },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
});
