import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import type { MenuAction } from '@/hooks/ui/useActionMenu';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { useMoveActions } from '@/hooks/wedding/useMoveActions';
import type { WeddingItem } from '@/lib/domain/records';
import { getProgress, type ChecklistCategory } from '@/lib/domain/wedding/checklist';
import { planItemMove } from '@/lib/domain/wedding/edits';
import { getCategoryName } from '@/lib/i18n/weddingLabels';
import { SPACING } from '@/lib/theme/metrics';

import { ItemRow } from './ItemRow';
import { MoveHandle } from './MoveHandle';
import { SortableRows } from './SortableRows';

/** A card's rows are dragged against each other, so they are paged rather than virtualized. */
const PAGE_SIZE = 30;

interface CategoryCardProps {
  category: ChecklistCategory;
  onOpenMenu(): void;
  onChangeCategory(item: WeddingItem): void;
}

function AddItemRow({ category }: { category: ChecklistCategory }): ReactElement {
  const { t } = useTranslator();
  return (
    <Touchable
      feedback="highlight"
      aria-label={t('wedding.addItemTo', { name: getCategoryName(t, category) })}
      onPress={() => router.push(`/wedding/item/new?categoryId=${category.id}`)}
      style={styles.addRow}
    >
      <Icon name="plus" size={24} color="mutedText" />
      <Text color="mutedText">{t('wedding.addItem')}</Text>
    </Touchable>
  );
}

export function CategoryCard({ category, onOpenMenu, onChangeCategory }: CategoryCardProps): ReactElement {
  const { t } = useTranslator();
  const saveEdits = useSaveEdits();
  const listMoveActions = useMoveActions();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { items } = category;
  const name = getCategoryName(t, category);
  const { doneCount, totalCount, percent } = getProgress(items);

  function moveItem(item: WeddingItem, targetIndex: number): Promise<boolean> {
    return saveEdits(planItemMove(category, item, targetIndex));
  }

  function listItemActions(item: WeddingItem, index: number): MenuAction[] {
    return [
      ...listMoveActions(index, totalCount, (targetIndex) => moveItem(item, targetIndex)),
      {
        label: t('wedding.moveToCategory'),
        icon: 'folder-move-outline',
        onPress: () => onChangeCategory(item),
      },
    ];
  }

  return (
    <View>
      <View style={styles.heading}>
        <View style={styles.headingText}>
          <SectionHeading
            title={name}
            detail={totalCount > 0 ? `${doneCount} / ${totalCount} · ${percent}%` : undefined}
          />
        </View>
        <IconButton
          icon="dots-horizontal"
          color="mutedText"
          label={t('wedding.categoryMenu', { name })}
          onPress={onOpenMenu}
        />
      </View>
      <Card hasPadding={false}>
        {totalCount === 0 && <AddItemRow category={category} />}
        <SortableRows
          items={items.slice(0, visibleCount)}
          onMove={moveItem}
          renderRow={(item, index, dragGesture) => (
            <ItemRow
              item={item}
              handle={
                <MoveHandle
                  title={item.title}
                  dragGesture={dragGesture}
                  actions={listItemActions(item, index)}
                />
              }
            />
          )}
        />
        {totalCount > visibleCount && (
          <>
            <Divider />
            <Button
              variant="text"
              label={t('wedding.showMore', { count: Math.min(totalCount - visibleCount, PAGE_SIZE) })}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          </>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-end', paddingRight: 5 },
  headingText: { flex: 1 },
  addRow: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
  },
});
