import { router } from 'expo-router';
import type { PressableProps } from 'react-native';

import { useTranslator } from '@/hooks/ui/useTranslator';

import { useStepperSheet } from './useStepperSheet';

type RowActions = Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

/** A tap on a campaign's row opens the campaign. A long press or the screen-reader action opens its stepper. */
export function useCampaignRowActions(): (campaignId: string) => RowActions {
  const { t } = useTranslator();
  const openStepperSheet = useStepperSheet();
  return (campaignId) => ({
    onPress: () => router.push(`/campaign/${campaignId}`),
    onLongPress: () => openStepperSheet(campaignId),
    accessibilityActions: [{ name: 'changeStep', label: t('agenda.changeStep') }],
    onAccessibilityAction: () => openStepperSheet(campaignId),
  });
}
