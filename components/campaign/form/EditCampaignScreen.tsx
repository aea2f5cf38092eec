import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useCampaignForm } from '@/hooks/campaign/useCampaignForm';
import { useRecords } from '@/hooks/data/useRecords';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getOwnDeadlines } from '@/lib/domain/campaign/campaignEdits';
import { hasFormFieldChanged } from '@/lib/domain/campaign/campaignFormSchema';
import type { Campaign } from '@/lib/domain/records';
import { hasReachedStep } from '@/lib/domain/status';

import { MissingCampaignScreen } from '../MissingCampaignScreen';
import { CampaignFormScreen } from './CampaignFormScreen';

function EditCampaignForm({ original }: { original: Campaign }): ReactElement {
  const { t } = useTranslator();
  const records = useRecords();
  const current = records.campaign.get(original.id);
  const form = useCampaignForm({
    campaignId: original.id,
    initialFields: original,
    platformDeadlines: getOwnDeadlines(records, original.id),
    isSelectionNotice: hasReachedStep(original.status, 'selected'),
    onSaved: (savedId) =>
      savedId === original.id
        ? router.dismissTo(`/campaign/${savedId}`)
        : router.replace(`/campaign/${savedId}`),
  });

  function renderNotice(): ReactElement | null {
    if (!current) return <Notice severity="warning" message={t('campaignForm.deletedElsewhere')} />;
    // The form's own save also changes the record.
    if (form.isSubmitting || form.isSaved || !hasFormFieldChanged(original, current)) return null;
    return <Notice severity="info" icon="sync" message={t('campaignForm.editedElsewhere')} />;
  }

  return (
    <CampaignFormScreen
      form={form}
      title={t('campaignForm.editTitle')}
      footerNotice={renderNotice()}
      saveLabel={current ? undefined : t('campaignForm.saveAsNew')}
    />
  );
}

/** Keeps the campaign as it was first seen, so that a deletion on another device does not discard the form. */
export function EditCampaignScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const campaign = useRecords((records) => records.campaign.get(id));
  const [original, setOriginal] = useState(campaign);
  if (campaign && campaign.id !== original?.id) setOriginal(campaign);

  if (original?.id !== id) return <MissingCampaignScreen campaignId={id} />;
  return <EditCampaignForm key={id} original={original} />;
}
