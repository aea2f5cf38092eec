import type { ReactElement } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import {
  ControlledAmountField,
  ControlledDateField,
  ControlledTextField,
} from '@/components/ui/form/ControlledFields';
import { FieldMessage } from '@/components/ui/form/FieldMessage';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/data/useSettings';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { addDays } from '@/lib/domain/dates';
import { MAX_NAME_LENGTH } from '@/lib/domain/limits';
import type { ChecklistCategory } from '@/lib/domain/wedding/checklist';
import type { ItemFormInput, ItemFormOutput } from '@/lib/domain/wedding/itemForm';
import { getCategoryName } from '@/lib/i18n/weddingLabels';
import { SPACING } from '@/lib/theme/metrics';

const SHORTCUT_DAYS_BEFORE_WEDDING = [90, 30];

interface ItemFieldsProps {
  control: Control<ItemFormInput, unknown, ItemFormOutput>;
  categories: readonly ChecklistCategory[];
  isNew: boolean;
}

export function ItemFields({ control, categories, isNew }: ItemFieldsProps): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const { weddingDate } = useSettings();
  const dueDate = useWatch({ control, name: 'dueDate' });

  const weddingShortcuts =
    weddingDate === null
      ? []
      : SHORTCUT_DAYS_BEFORE_WEDDING.map((count) => ({
          label: t('wedding.daysBeforeWedding', { count }),
          value: addDays(weddingDate, -count),
        }));
  const shortcuts = [{ label: t('wedding.inOneWeek'), value: addDays(today, 7) }, ...weddingShortcuts].filter(
    ({ value }) => value >= today,
  );

  return (
    <>
      <RowsCard>
        <ControlledTextField
          control={control}
          name="title"
          label={t('wedding.itemTitle')}
          placeholder={t('wedding.itemTitlePlaceholder')}
          autoFocus={isNew}
          returnKeyType="done"
          lengthLimit={MAX_NAME_LENGTH}
        />
        <Controller
          control={control}
          name="categoryId"
          render={({ field, fieldState }) => (
            <View>
              <View role="radiogroup" aria-label={t('wedding.category')} style={styles.categories}>
                <Text variant="caption" color="mutedText">
                  {t('wedding.category')}
                </Text>
                <ChipGroup>
                  {categories.map((category) => (
                    <Chip
                      key={category.id}
                      role="radio"
                      label={getCategoryName(t, category)}
                      isSelected={category.id === field.value}
                      onPress={() => field.onChange(category.id)}
                    />
                  ))}
                </ChipGroup>
              </View>
              <FieldMessage error={fieldState.error && t('wedding.categoryRequired')} />
            </View>
          )}
        />
      </RowsCard>
      <RowsCard>
        <ControlledDateField
          control={control}
          name="dueDate"
          label={t('wedding.dueDate')}
          shortcuts={shortcuts}
          hint={dueDate && weddingDate && dueDate > weddingDate ? t('wedding.dueAfterWedding') : undefined}
        />
        <ControlledAmountField control={control} name="budget" label={t('wedding.budget')} />
        <ControlledAmountField control={control} name="actualCost" label={t('wedding.actualCost')} />
        <Controller
          control={control}
          name="done"
          render={({ field }) => (
            <SwitchRow title={t('wedding.done')} isOn={field.value} onChange={field.onChange} />
          )}
        />
      </RowsCard>
    </>
  );
}

const styles = StyleSheet.create({
  categories: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    gap: SPACING.xs,
  },
});
