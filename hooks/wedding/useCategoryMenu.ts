import { router } from 'expo-router';

import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useActionMenu, type MenuAction } from '@/hooks/ui/useActionMenu';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { ChecklistCategory } from '@/lib/domain/wedding/checklist';
import { isCategoryDeletable, planCategoryMove } from '@/lib/domain/wedding/edits';
import { getCategoryName } from '@/lib/i18n/weddingLabels';

import { useMoveActions } from './useMoveActions';

/** Returns a function that opens the menu of one of `categories`. */
export function useCategoryMenu(
  categories: readonly ChecklistCategory[],
): (category: ChecklistCategory) => void {
  const { t } = useTranslator();
  const confirm = useConfirm();
  const saveEdits = useSaveEdits();
  const showMenu = useActionMenu();
  const listMoveActions = useMoveActions();

  async function deleteCategory(category: ChecklistCategory): Promise<void> {
    const count = category.items.length;
    if (!isCategoryDeletable(category)) {
      await confirm({
        title: t('wedding.categoryNotEmptyTitle'),
        message: t('wedding.categoryNotEmpty', { count }),
        confirmLabel: t('common.confirm'),
        cancelLabel: null,
      });
      return;
    }
    const isConfirmed = await confirm({
      title: t('wedding.deleteCategoryTitle', { name: getCategoryName(t, category) }),
      message: count > 0 ? t('wedding.deleteCategoryWithItems', { count }) : t('wedding.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveEdits([{ entity: 'weddingCategory', id: category.id, operation: 'delete' }], {
      message: t('wedding.deleted'),
    });
  }

  return (category) => {
    const actions: MenuAction[] = [
      {
        label: t('wedding.addItem'),
        icon: 'plus',
        onPress: () => router.push(`/wedding/item/new?categoryId=${category.id}`),
      },
      {
        label: t('wedding.renameCategory'),
        icon: 'pencil-outline',
        onPress: () => router.push(`/wedding/category/${category.id}`),
      },
      ...listMoveActions(categories.indexOf(category), categories.length, (targetIndex) =>
        saveEdits(planCategoryMove(categories, category, targetIndex)),
      ),
      {
        label: t('wedding.deleteCategory'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => deleteCategory(category),
      },
    ];
    showMenu(actions, getCategoryName(t, category));
  };
}
