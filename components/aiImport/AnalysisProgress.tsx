import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/SectionHeading';
import { SkeletonBar } from '@/components/ui/Skeleton';
import { ValueRow } from '@/components/ui/ValueRow';
import { useTranslator } from '@/hooks/ui/useTranslator';

const ROWS = [
  { field: 'visitDate', tone: 'visit', width: 140 },
  { field: 'deadline', tone: 'deadline', width: 96 },
  { field: 'publishDate', tone: 'publication', width: 96 },
  { field: 'fee', tone: 'payment', width: 72 },
] as const;

/** The outline of the draft that is on its way. */
export function AnalysisProgress(): ReactElement {
  const { t } = useTranslator();
  return (
    <Section title={t('aiImport.analysingStatus')}>
      <View accessible role="progressbar" aria-label={t('aiImport.analysingStatus')}>
        <RowsCard>
          {ROWS.map(({ field, tone, width }) => (
            <ValueRow
              key={field}
              label={t(`campaignField.${field}`)}
              labelTone={tone}
              trailing={<SkeletonBar width={width} height={14} />}
            />
          ))}
        </RowsCard>
      </View>
    </Section>
  );
}
