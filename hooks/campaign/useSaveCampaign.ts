import { useState } from 'react';

import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useServices } from '@/hooks/data/useServices';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import {
  getFeeChangeOffer,
  planCampaignUpdate,
  planNewCampaign,
  planPlatformDeadlines,
  type FeeChangeOffer,
} from '@/lib/domain/campaign/campaignEdits';
import {
  getCampaignFormChanges,
  type CampaignFormOutput,
  type CampaignFormValues,
} from '@/lib/domain/campaign/campaignFormSchema';
import type { CampaignFields } from '@/lib/domain/records';

export interface SaveTarget {
  /** The campaign being edited. Without it, or once it is deleted, saving creates a campaign. */
  campaignId?: string;
  /** `source` and `weddingItemId` have no row in the form and are stored as given. */
  initialFields: Partial<CampaignFields>;
  isSelectionNotice?: boolean;
}

/** Resolves to the id of the saved campaign, or to null when nothing was saved. */
type SaveCampaign = (initialValues: CampaignFormValues, output: CampaignFormOutput) => Promise<string | null>;

export function useSaveCampaign({ campaignId, initialFields, isSelectionNotice }: SaveTarget): SaveCampaign {
  const services = useServices();
  const saveEdits = useSaveEdits();
  const confirm = useConfirm();
  const { t, formatAmount } = useTranslator();
  // One id per form, so that a double tap on Save cannot create two campaigns.
  const [newCampaignId] = useState(() => services.dependencies.createId());

  async function offerFeeChange({ previousAmount, amount, edits }: FeeChangeOffer): Promise<void> {
    const isAccepted = await confirm({
      title: t('campaignForm.feeOfferTitle'),
      message: t('campaignForm.feeOfferMessage', {
        previous: formatAmount(previousAmount),
        amount: formatAmount(amount),
      }),
      confirmLabel: t('campaignForm.feeOfferConfirm'),
      cancelLabel: t('campaignForm.feeOfferDecline'),
    });
    if (isAccepted) await saveEdits(edits);
  }

  return async (initialValues, output) => {
    const { records } = services.records.getState();
    const campaign = campaignId === undefined ? undefined : records.campaign.get(campaignId);
    if (!campaign) {
      const { source, weddingItemId } = initialFields;
      const edits = planNewCampaign(records, {
        id: newCampaignId,
        fields: { ...output.fields, source, weddingItemId },
        platformDeadlines: output.platformDeadlines,
        isSelectionNotice,
      });
      return (await saveEdits(edits)) ? newCampaignId : null;
    }

    const changes = getCampaignFormChanges(initialFields, initialValues, output);
    const edits = [
      ...planCampaignUpdate(records, campaign, changes.fields),
      ...planPlatformDeadlines(records, campaign.id, changes.platformDeadlines),
    ];
    if (!(await saveEdits(edits))) return null;
    const offer = getFeeChangeOffer(records, campaign, changes.fields);
    if (offer) await offerFeeChange(offer);
    return campaign.id;
  };
}
