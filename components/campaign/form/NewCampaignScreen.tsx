import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useCampaignForm } from '@/hooks/campaign/useCampaignForm';
import { useRecords } from '@/hooks/data/useRecords';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getDuplicateFields } from '@/lib/domain/campaign/campaignEdits';
import { isValidDate } from '@/lib/domain/fieldSchemas';

import { CampaignFormScreen } from './CampaignFormScreen';
import { DateRoleSelector } from './DateRoleSelector';

/** A link can carry any parameters, so an invalid date or an unknown id is ignored. */
export function NewCampaignScreen(): ReactElement {
  const { t } = useTranslator();
  const parameters = useLocalSearchParams<{ date?: string; duplicateOf?: string; weddingItemId?: string }>();
  const date = parameters.date && isValidDate(parameters.date) ? parameters.date : null;
  const original = useRecords((records) => records.campaign.get(parameters.duplicateOf ?? ''));
  const weddingItem = useRecords((records) => records.weddingItem.get(parameters.weddingItemId ?? ''));

  const form = useCampaignForm({
    initialFields: {
      platforms: ['blog'],
      deadline: date,
      ...(original && getDuplicateFields(original)),
      ...(weddingItem && { title: weddingItem.title, weddingItemId: weddingItem.id }),
    },
    onSaved: (campaignId) => router.replace(`/campaign/${campaignId}`),
  });

  return (
    <CampaignFormScreen
      form={form}
      title={t(original ? 'campaignForm.duplicateTitle' : 'campaignForm.newTitle')}
      header={
        <>
          {weddingItem && (
            <Notice
              severity="info"
              icon="ring"
              message={t('campaignForm.weddingLink', { title: weddingItem.title })}
            />
          )}
          {date && <DateRoleSelector form={form} date={date} />}
        </>
      }
    />
  );
}
