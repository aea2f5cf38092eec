import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { Footnote } from '@/components/settlements/Footnote';
import { RowsCard } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/Checkbox';
import { DateField } from '@/components/ui/form/PickerField';
import type { IconName } from '@/components/ui/Icon';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { ListRow } from '@/components/ui/ListRow';
import { PillSelector } from '@/components/ui/PillSelector';
import { Section } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useHasLoaded, useRecords } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/data/useToday';
import { useWorkbookExport } from '@/hooks/export/useWorkbookExport';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getYear } from '@/lib/domain/dates';
import { parseYear } from '@/lib/domain/parsers/year';
import { buildSheets } from '@/lib/export/buildSheets';
import {
  findRangePreset,
  getPresetRange,
  getYearRange,
  RANGE_PRESETS,
  type DateRange,
} from '@/lib/export/exportRange';
import { selectExportRows, SHEET_KEYS, type SheetKey } from '@/lib/export/selectRows';
import { formatNumber } from '@/lib/i18n/formatters';
import type { Tone } from '@/lib/theme/palette';

import { ExportFooter } from './ExportFooter';

const SHEET_APPEARANCE: Record<SheetKey, { icon: IconName; tone: Tone }> = {
  campaigns: { icon: 'bullhorn-outline', tone: 'visit' },
  progress: { icon: 'progress-check', tone: 'publication' },
  settlements: { icon: 'wallet-outline', tone: 'payment' },
};

function RangeSection({
  range,
  onChange,
}: {
  range: DateRange;
  onChange(range: DateRange): void;
}): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  return (
    <Section title={t('excelExport.range')}>
      <PillSelector
        label={t('excelExport.range')}
        options={RANGE_PRESETS.map((preset) => ({ value: preset, label: t(`excelRange.${preset}`) }))}
        value={findRangePreset(range, today)}
        onChange={(preset) => preset && onChange(getPresetRange(preset, today))}
      />
      <RowsCard>
        <DateField
          isRequired
          label={t('excelExport.startDate')}
          value={range.startDate}
          onChange={(startDate) => startDate && onChange({ ...range, startDate })}
        />
        <DateField
          isRequired
          label={t('excelExport.endDate')}
          value={range.endDate}
          error={range.endDate < range.startDate ? t('form.windowEndsBeforeStart') : undefined}
          onChange={(endDate) => endDate && onChange({ ...range, endDate })}
        />
      </RowsCard>
    </Section>
  );
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslator();
  const parameters = useLocalSearchParams<{ year?: string }>();
  const records = useRecords();
  const hasLoaded = useHasLoaded();
  const today = useToday();
  const [range, setRange] = useState(getYearRange(parseYear(parameters.year) ?? getYear(today)));
  const [sheetKeys, setSheetKeys] = useState<readonly SheetKey[]>(SHEET_KEYS);
  const { state, startExport, cancelExport } = useWorkbookExport();
  const rows = useMemo(() => selectExportRows(records, range), [records, range]);

  function toggleSheet(key: SheetKey): void {
    setSheetKeys(sheetKeys.includes(key) ? sheetKeys.filter((other) => other !== key) : [...sheetKeys, key]);
  }

  function exportWorkbook(): void {
    const fileName = `duedam_${range.startDate}_${range.endDate}.xlsx`;
    void startExport(fileName, buildSheets(rows, sheetKeys, { records, today, t }));
  }

  if (!hasLoaded) {
    return (
      <ScrollScreen title={t('excelExport.title')}>
        <Skeleton />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title={t('excelExport.title')}
      footer={
        <ExportFooter
          state={state}
          sheetCount={sheetKeys.length}
          rowCount={sheetKeys.reduce((count, key) => count + rows[key].length, 0)}
          onExport={exportWorkbook}
          onCancel={cancelExport}
        />
      }
    >
      <RowsCard>
        <ListRow
          icon="file-table-outline"
          tone="payment"
          title={t('excelExport.fileTitle')}
          detail={t('excelExport.fileDetail')}
        />
      </RowsCard>
      <RangeSection range={range} onChange={setRange} />
      <Section title={t('excelExport.sheets')}>
        <RowsCard>
          {SHEET_KEYS.map((key) => (
            <ListRow
              key={key}
              {...SHEET_APPEARANCE[key]}
              role="checkbox"
              aria-checked={sheetKeys.includes(key)}
              title={t(`excelSheet.${key}`)}
              detail={t(`excelSheetDescription.${key}`)}
              onPress={() => toggleSheet(key)}
              trailing={
                <>
                  <Text variant="label" color="mutedText" isTabular maxFontSizeMultiplier={1.3}>
                    {t('excelExport.rowCount', {
                      count: rows[key].length,
                      formattedCount: formatNumber(rows[key].length),
                    })}
                  </Text>
                  <CheckMark isChecked={sheetKeys.includes(key)} />
                </>
              }
            />
          ))}
        </RowsCard>
        <Footnote text={t('excelExport.campaignRule')} />
        <Footnote text={t('excelExport.settlementRule')} />
      </Section>
    </ScrollScreen>
  );
}
