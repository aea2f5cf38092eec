import { AccessibilityInfo } from 'react-native';

import type { MenuAction } from '@/hooks/ui/useActionMenu';
import { useTranslator } from '@/hooks/ui/useTranslator';

type MoveRow = (targetIndex: number) => Promise<boolean>;

/** Returns the moves available to the row at `index`, as the alternative to dragging it. */
export function useMoveActions(): (index: number, rowCount: number, moveRow: MoveRow) => MenuAction[] {
  const { t } = useTranslator();

  return (index, rowCount, moveRow) => {
    const lastIndex = rowCount - 1;
    const moves = [
      { label: t('wedding.moveToTop'), icon: 'arrow-collapse-up', targetIndex: 0, isOffered: index > 1 },
      { label: t('wedding.moveUp'), icon: 'arrow-up', targetIndex: index - 1, isOffered: index > 0 },
      {
        label: t('wedding.moveDown'),
        icon: 'arrow-down',
        targetIndex: index + 1,
        isOffered: index < lastIndex,
      },
      {
        label: t('wedding.moveToBottom'),
        icon: 'arrow-collapse-down',
        targetIndex: lastIndex,
        isOffered: index < lastIndex - 1,
      },
    ] as const;

    return moves
      .filter((move) => move.isOffered)
      .map(({ label, icon, targetIndex }) => ({
        label,
        icon,
        async onPress() {
          if (!(await moveRow(targetIndex))) return;
          AccessibilityInfo.announceForAccessibility(
            t('wedding.movedToPosition', { position: targetIndex + 1, total: rowCount }),
          );
        },
      }));
  };
}
