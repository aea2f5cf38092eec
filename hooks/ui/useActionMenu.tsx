import { useActionSheet } from '@expo/react-native-action-sheet';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { TYPOGRAPHY } from '@/lib/theme/typography';

import { usePalette } from './usePalette';
import { useTranslator } from './useTranslator';

export interface MenuAction {
  label: string;
  icon: keyof typeof MaterialCommunityIcons.glyphMap;
  isDestructive?: boolean;
  onPress(): void;
}

/** Returns a function that opens the platform's action sheet with `actions` and a cancel row. */
export function useActionMenu(): (actions: MenuAction[], title?: string) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { t } = useTranslator();
  const palette = usePalette();
  const { bottom: bottomInset } = useSafeAreaInsets();

  return useCallback(
    (actions, title) => {
      const dangerColor = palette.tones.danger.foreground;
      const rows: Omit<MenuAction, 'onPress'>[] = [...actions, { label: t('common.cancel'), icon: 'close' }];
      // Android's sheet is an ordinary view, which the keyboard would cover.
      Keyboard.dismiss();
      showActionSheetWithOptions(
        {
          title,
          options: rows.map((row) => row.label),
          icons: rows.map(({ icon, isDestructive }) => (
            <MaterialCommunityIcons
              key={icon}
              name={icon}
              size={22}
              color={isDestructive ? dangerColor : palette.text}
              aria-hidden
            />
          )),
          cancelButtonIndex: actions.length,
          destructiveButtonIndex: rows.flatMap((row, index) => (row.isDestructive ? [index] : [])),
          destructiveColor: dangerColor,
          tintColor: palette.text,
          textStyle: TYPOGRAPHY.strong,
          titleTextStyle: { ...TYPOGRAPHY.label, color: palette.mutedText },
          containerStyle: {
            backgroundColor: palette.surface,
            borderTopLeftRadius: RADIUS.card,
            borderTopRightRadius: RADIUS.card,
            paddingHorizontal: SPACING.sm,
            paddingTop: SPACING.md,
            paddingBottom: bottomInset + SPACING.md,
          },
        },
        (index) => actions[index ?? actions.length]?.onPress(),
      );
    },
    [bottomInset, palette, showActionSheetWithOptions, t],
  );
}
