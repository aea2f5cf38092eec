import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRecords } from '@/hooks/data/useRecords';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { countDaysBetween } from '@/lib/domain/dates';
import type { WeddingItem } from '@/lib/domain/records';
import { getCampaignsByWeddingItemId } from '@/lib/domain/wedding/checklist';
import { planItemUpdate } from '@/lib/domain/wedding/edits';
import { formatDDay } from '@/lib/i18n/formatters';
import { getItemDetail } from '@/lib/i18n/weddingLabels';
import { SPACING } from '@/lib/theme/metrics';

/** A due date further away than this shows no countdown. */
const COUNTDOWN_DAY_COUNT = 30;

export function ItemRow({ item, handle }: { item: WeddingItem; handle: ReactNode }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const saveEdits = useSaveEdits();
  const isLinked = useRecords((records) => getCampaignsByWeddingItemId(records).has(item.id));
  const { title, dueDate, done } = item;
  const detail = getItemDetail(translator, item, today);
  const hasCountdown = !done && dueDate !== null && countDaysBetween(today, dueDate) <= COUNTDOWN_DAY_COUNT;

  function saveDone(isDone: boolean): void {
    const message = t(isDone ? 'wedding.itemDone' : 'wedding.itemReopened');
    void saveEdits([planItemUpdate(item.id, { done: isDone })], { message, canUndo: true });
  }

  return (
    <View style={styles.row}>
      <Checkbox label={title} isChecked={done} color="wedding" onChange={saveDone} />
      <Touchable onPress={() => router.push(`/wedding/item/${item.id}`)} style={styles.content}>
        <View style={styles.texts}>
          <Text
            variant="strong"
            color={done ? 'mutedText' : 'text'}
            numberOfLines={2}
            style={done && styles.doneTitle}
          >
            {title}
          </Text>
          {(detail !== '' || isLinked) && (
            <View style={styles.details}>
              {detail !== '' && (
                <Text variant="caption" color="mutedText" style={styles.detailText}>
                  {detail}
                </Text>
              )}
              {isLinked && <Badge label={t('wedding.sponsored')} tone="publication" icon="link-variant" />}
            </View>
          )}
        </View>
        {hasCountdown && (
          <Badge label={formatDDay(dueDate, today)} tone={dueDate < today ? 'danger' : 'wedding'} />
        )}
      </Touchable>
      {handle}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 6, paddingRight: SPACING.xs },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  doneTitle: { textDecorationLine: 'line-through' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  detailText: { flexShrink: 1 },
});
