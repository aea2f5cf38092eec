import { memo, useState, type ReactElement } from 'react';

import { Chip, ChipScroller } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/layout/OptionSheet';
import { useRecords } from '@/hooks/data/useRecords';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { EVENT_CATEGORIES, type CalendarFilter, type EventCategory } from '@/lib/domain/agenda/calendarMonth';
import { PLATFORMS } from '@/lib/domain/records';
import { EVENT_TONES } from '@/lib/theme/eventAppearance';

interface CalendarFiltersProps {
  filter: CalendarFilter;
  onChange(filter: CalendarFilter): void;
}

/** The type chips double as the legend of the dots. */
export const CalendarFilters = memo(function CalendarFilters({
  filter,
  onChange,
}: CalendarFiltersProps): ReactElement {
  const { t } = useTranslator();
  const hasWeddingItems = useRecords((records) => records.weddingItem.size > 0);
  const [isPlatformSheetOpen, setIsPlatformSheetOpen] = useState(false);
  const { categories, platform } = filter;
  const offeredCategories = EVENT_CATEGORIES.filter(
    (category) => category !== 'weddingTask' || hasWeddingItems || categories.includes(category),
  );

  function toggleCategory(category: EventCategory): void {
    const otherCategories = categories.filter((other) => other !== category);
    onChange({
      ...filter,
      categories: categories.includes(category) ? otherCategories : [...categories, category],
    });
  }

  return (
    <>
      <ChipScroller>
        <Chip
          label={platform ? t(`platform.${platform}`) : t('calendar.platform')}
          trailingIcon="chevron-down"
          isSelected={platform !== null}
          onPress={() => setIsPlatformSheetOpen(true)}
        />
        {offeredCategories.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={t(`eventType.${category}`)}
            dotTone={EVENT_TONES[category]}
            isSelected={categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ChipScroller>
      {isPlatformSheetOpen && (
        <OptionSheet
          title={t('calendar.platform')}
          options={[
            { value: null, label: t('calendar.allPlatforms') },
            ...PLATFORMS.map((value) => ({ value, label: t(`platform.${value}`) })),
          ]}
          value={platform}
          onChange={(value) => onChange({ ...filter, platform: value })}
          onDismiss={() => setIsPlatformSheetOpen(false)}
        />
      )}
    </>
  );
});
