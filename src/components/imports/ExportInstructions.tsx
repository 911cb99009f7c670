import type React from 'react';

import { AppText, Card, RowContent, SectionHeader, type IconName } from '@/components/common';
import { FORMAT_NAMES } from '@/domain/imports/importText';
import type { ImportFormat } from '@/domain/imports/parsedImport';
import { COLORS } from '@/theme';

interface Instruction {
  format: ImportFormat;
  icon: IconName;
  content: string;
  steps: string;
}

const INSTRUCTIONS: readonly Instruction[] = [
  {
    format: 'apple_health',
    icon: 'heart-outline',
    content: 'Flow, steps, sleep, weight and resting heart rate',
    steps:
      'In Health, tap your picture, then Export All Health Data. Save export.zip to Files and choose it here.',
  },
  {
    format: 'clue',
    icon: 'sync-outline',
    content: 'Flow, symptoms, feelings and tags',
    steps:
      'In Clue’s settings, ask to download your data. Unzip the download with the password that Clue gives you, then choose measurements.json. An older .cluedata backup works too.',
  },
  {
    format: 'daylio',
    icon: 'happy-outline',
    content: 'Moods, activities and notes',
    steps: 'In Daylio, open More, then Export Entries, and choose CSV.',
  },
  {
    format: 'drip',
    icon: 'water-outline',
    content: 'Flow, symptoms, feelings and notes',
    steps: 'In drip, open Settings, then Data, and export your data as a CSV file.',
  },
  {
    format: 'flo',
    icon: 'flower-outline',
    content: 'Period days, symptoms, feelings and notes',
    steps:
      'Ask Flo’s support for your data as JSON. Unzip what they send with its password, then choose the .json file.',
  },
];

export const ExportInstructions: React.FC = () => (
  <>
    <SectionHeader title="How to get your file" />
    {INSTRUCTIONS.map(({ format, icon, content, steps }) => (
      <Card key={format}>
        <RowContent
          icon={icon}
          iconColor={COLORS.sky}
          title={FORMAT_NAMES[format]}
          subtitle={content}
        />
        <AppText variant="caption" tone="primary">
          {steps}
        </AppText>
      </Card>
    ))}
  </>
);
