import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { QuestionList } from '@/components/appointments/QuestionList';
import { AppText, Card, CardRows, SplitRow } from '@/components/common';
import type { SummaryRow, SummarySection } from '@/domain/summary/summary';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/theme';

interface SummarySectionCardProps {
  section: SummarySection;
}

interface TableRowProps extends SummaryRow, Pick<SummarySection, 'columnLabels'> {}

const Figure: React.FC<SummaryRow> = ({ label, values: [value, caption] }) => {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={isLargeText ? styles.fullWidthFigure : styles.figure}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant={isLargeText ? 'strong' : 'heading'}>{value}</AppText>
      <AppText variant="caption">{caption}</AppText>
    </View>
  );
};

const TableRow: React.FC<TableRowProps> = ({ label, values, columnLabels }) => (
  <View accessible style={styles.tableRow}>
    <AppText variant="strong">{label}</AppText>
    {values.map(
      (value, index) =>
        value !== '' && (
          <SplitRow key={index}>
            {columnLabels && <AppText variant="caption">{columnLabels[index]}</AppText>}
            <AppText>{value}</AppText>
          </SplitRow>
        )
    )}
  </View>
);

export const SummarySectionCard: React.FC<SummarySectionCardProps> = ({
  section: { title, note, layout, columnLabels, rows },
}) => (
  <Card>
    <View>
      <AppText variant="heading" tone="accent" role="heading">
        {title}
      </AppText>
      {note ? <AppText variant="caption">{note}</AppText> : null}
    </View>
    {layout === 'numbered' && <QuestionList questions={rows.map(({ label }) => label)} />}
    {layout === 'figures' && (
      <View style={styles.figures}>
        {rows.map((row, index) => (
          <Figure key={index} {...row} />
        ))}
      </View>
    )}
    {layout === 'table' && (
      <CardRows>
        {rows.map((row, index) => (
          <TableRow key={index} {...row} columnLabels={columnLabels} />
        ))}
      </CardRows>
    )}
  </Card>
);

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  figure: { minWidth: '50%', maxWidth: '100%', paddingRight: SPACING.xs },
  fullWidthFigure: { width: '100%' },
  tableRow: { gap: SPACING.xs },
});
