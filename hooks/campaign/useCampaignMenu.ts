import { router } from 'expo-router';

import { useRecords } from '@/hooks/data/useRecords';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { navigateBack } from '@/hooks/ui/navigateBack';
import { useActionMenu, type MenuAction } from '@/hooks/ui/useActionMenu';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getRestoredStep, planCancellation } from '@/lib/domain/campaign/campaignSteps';
import type { Campaign } from '@/lib/domain/records';

import { useStepRequest } from './useStepperSheet';

/** Returns a function that opens the menu of Campaign Detail. `onDeleteChange` reports this device's own deletion. */
export function useCampaignMenu(
  campaign: Campaign,
  onDeleteChange: (isDeleting: boolean) => void,
): () => void {
  const { t } = useTranslator();
  const openMenu = useActionMenu();
  const confirm = useConfirm();
  const saveEdits = useSaveEdits();
  const requestStep = useStepRequest();
  const restoredStep = useRecords((records) => getRestoredStep(records, campaign));
  const { id } = campaign;

  async function deleteCampaign(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('campaignDetail.deleteTitle'),
      message: t('campaignDetail.deleteMessage', { title: campaign.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    onDeleteChange(true);
    const isDeleted = await saveEdits([{ entity: 'campaign', id, operation: 'delete' }], {
      message: t('campaignDetail.deleted'),
    });
    if (isDeleted) navigateBack();
    else onDeleteChange(false);
  }

  const statusAction: MenuAction =
    campaign.status === 'cancelled'
      ? { label: t('stepper.restore'), icon: 'restore', onPress: () => requestStep(id, restoredStep) }
      : {
          label: t('campaignDetail.cancel'),
          icon: 'cancel',
          onPress: () =>
            saveEdits(planCancellation(campaign), { message: t('campaignDetail.cancelled'), canUndo: true }),
        };

  return () =>
    openMenu([
      { label: t('common.edit'), icon: 'pencil-outline', onPress: () => router.push(`/campaign/${id}/edit`) },
      {
        label: t('campaignDetail.duplicate'),
        icon: 'content-duplicate',
        onPress: () => router.push(`/campaign/new?duplicateOf=${id}`),
      },
      statusAction,
      { label: t('common.delete'), icon: 'trash-can-outline', isDestructive: true, onPress: deleteCampaign },
    ]);
}
