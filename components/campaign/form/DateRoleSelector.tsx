import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { CampaignForm } from '@/hooks/campaign/useCampaignForm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { DateString } from '@/lib/domain/dates';
import { SPACING } from '@/lib/theme/metrics';

const DATE_ROLES = [
  { name: 'visitDate', eventType: 'visit' },
  { name: 'deadline', eventType: 'deadline' },
  { name: 'publishDate', eventType: 'publication' },
] as const;

type DateFieldName = (typeof DATE_ROLES)[number]['name'];

/** Moves the day that was tapped in the calendar between the visit, the deadline and the publication. */
export function DateRoleSelector({ form, date }: { form: CampaignForm; date: DateString }): ReactElement {
  const { t, formatDate } = useTranslator();
  const { control, setValue } = form.methods;
  const dates = useWatch({ control, name: DATE_ROLES.map(({ name }) => name) });
  const label = t('campaignForm.dateRole', { date: formatDate(date, 'short') });

  function moveDate(target: DateFieldName): void {
    DATE_ROLES.forEach(({ name }, index) => {
      if (dates[index] === date) setValue(name, null, { shouldDirty: true });
    });
    setValue(target, date, { shouldDirty: true });
    form.pinField(target);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      <Text variant="strong">{label}</Text>
      <ChipGroup>
        {DATE_ROLES.map(({ name, eventType }, index) => (
          <Chip
            key={name}
            role="radio"
            label={t(`eventType.${eventType}`)}
            dotTone={eventType}
            isSelected={dates[index] === date}
            onPress={() => moveDate(name)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
});
