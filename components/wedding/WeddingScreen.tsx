import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Fab } from '@/components/ui/Fab';
import { PickerPopup } from '@/components/ui/form/PickerPopup';
import { ListScreen } from '@/components/ui/layout/ListScreen';
import { OptionSheet } from '@/components/ui/layout/OptionSheet';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useHasLoaded } from '@/hooks/data/useRecords';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useSettings } from '@/hooks/data/useSettings';
import { useSyncState } from '@/hooks/data/useSyncState';
import { useToday } from '@/hooks/data/useToday';
import { useActionMenu, type MenuAction } from '@/hooks/ui/useActionMenu';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { useCategoryMenu } from '@/hooks/wedding/useCategoryMenu';
import { useChecklistCategories } from '@/hooks/wedding/useChecklistCategories';
import { useSaveWeddingDate } from '@/hooks/wedding/useSaveWeddingDate';
import type { WeddingItem } from '@/lib/domain/records';
import type { ChecklistCategory } from '@/lib/domain/wedding/checklist';
import { planItemAppend } from '@/lib/domain/wedding/edits';
import { getCategoryName } from '@/lib/i18n/weddingLabels';
import { SPACING } from '@/lib/theme/metrics';

import { CategoryCard } from './CategoryCard';
import { WeddingSummary } from './WeddingSummary';

function MoveToCategorySheet({ item, onDismiss }: { item: WeddingItem; onDismiss(): void }): ReactElement {
  const { t } = useTranslator();
  const categories = useChecklistCategories();
  const saveEdits = useSaveEdits();

  function moveItem(category: ChecklistCategory | undefined): void {
    if (!category || category.id === item.categoryId) return;
    const message = t('wedding.movedToCategory', { name: getCategoryName(t, category) });
    void saveEdits(planItemAppend(category, item.id), { message, canUndo: true });
  }

  return (
    <OptionSheet
      title={t('wedding.moveToCategory')}
      message={item.title}
      options={categories.map((category) => ({ value: category.id, label: getCategoryName(t, category) }))}
      value={item.categoryId}
      onChange={(categoryId) => moveItem(categories.find(({ id }) => id === categoryId))}
      onDismiss={onDismiss}
    />
  );
}

export function WeddingScreen(): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const hasLoaded = useHasLoaded();
  const { weddingDate } = useSettings();
  const categories = useChecklistCategories();
  const syncNow = useSyncState((state) => state.syncNow);
  const showMenu = useActionMenu();
  const openCategoryMenu = useCategoryMenu(categories);
  const saveWeddingDate = useSaveWeddingDate();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [movingItem, setMovingItem] = useState<WeddingItem | null>(null);

  function openMenu(): void {
    const actions: MenuAction[] = [
      {
        label: t('wedding.addStarterTasks'),
        icon: 'playlist-check',
        onPress: () => router.push('/wedding/starter'),
      },
      {
        label: t('wedding.addCategory'),
        icon: 'folder-plus-outline',
        onPress: () => router.push('/wedding/category/new'),
      },
      {
        label: t(weddingDate ? 'wedding.changeDate' : 'wedding.setDate'),
        icon: 'calendar-heart',
        onPress: () => setIsPickingDate(true),
      },
    ];
    if (weddingDate)
      actions.push({
        label: t('wedding.clearDate'),
        icon: 'calendar-remove-outline',
        onPress: () => saveWeddingDate(null),
      });
    showMenu(actions);
  }

  if (!hasLoaded) {
    return (
      <ScrollScreen title={t('wedding.title')} onRefresh={syncNow}>
        <Skeleton />
      </ScrollScreen>
    );
  }

  return (
    <>
      <ListScreen
        title={t('wedding.title')}
        rightAction={{ icon: 'dots-vertical', label: t('common.more'), onPress: openMenu }}
        fab={
          categories.length > 0 && (
            <Fab label={t('wedding.addItem')} onPress={() => router.push('/wedding/item/new')} />
          )
        }
        onRefresh={syncNow}
        list={{
          data: categories,
          keyExtractor: (category) => category.id,
          // The key keeps a recycled cell from carrying one category's drag and paging state to another.
          renderItem: ({ item: category }) => (
            <CategoryCard
              key={category.id}
              category={category}
              onOpenMenu={() => openCategoryMenu(category)}
              onChangeCategory={setMovingItem}
            />
          ),
          ListHeaderComponent: <WeddingSummary onEditDate={() => setIsPickingDate(true)} />,
          ListFooterComponent: (
            <Button
              variant="secondary"
              icon="folder-plus-outline"
              label={t('wedding.addCategory')}
              onPress={() => router.push('/wedding/category/new')}
              style={styles.addCategory}
            />
          ),
        }}
      />
      {isPickingDate && (
        <PickerPopup
          title={t('wedding.weddingDate')}
          mode="date"
          initialValue={weddingDate ?? today}
          onConfirm={saveWeddingDate}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
      {movingItem && <MoveToCategorySheet item={movingItem} onDismiss={() => setMovingItem(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ addCategory: { marginTop: SPACING.xl } });
