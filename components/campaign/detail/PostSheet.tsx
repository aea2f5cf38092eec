import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { ControlledDateField } from '@/components/ui/form/ControlledFields';
import { Sheet } from '@/components/ui/layout/Sheet';
import { useRecords } from '@/hooks/data/useRecords';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useGuardedDismiss } from '@/hooks/ui/useDiscardGuard';
import { useOpenLink } from '@/hooks/ui/useOpenLink';
import { useTranslator } from '@/hooks/ui/useTranslator';
import {
  createCampaignEdit,
  createPlatformPostEdit,
  pickChangedFields,
} from '@/lib/domain/campaign/campaignEdits';
import { findPlatformPost } from '@/lib/domain/campaign/platformPosts';
import { optionalDateSchema, optionalUrlSchema } from '@/lib/domain/fieldSchemas';
import { formatUrl } from '@/lib/domain/parsers/url';
import type { Campaign, Platform } from '@/lib/domain/records';
import { formatDeadlineRule } from '@/lib/i18n/campaignLabels';
import { getPlatformLabel, joinDetails } from '@/lib/i18n/labels';

import { UrlField } from '../UrlField';

const postSchema = z.object({ deadline: optionalDateSchema, postUrl: optionalUrlSchema });

interface PostSheetProps {
  campaign: Campaign;
  /** Null edits the campaign's own link. */
  platform: Platform | null;
  onDismiss(): void;
}

/** Edits a post link and, for a platform, its deadline. An empty field falls back to the campaign's value. */
export function PostSheet({ campaign, platform, onDismiss }: PostSheetProps): ReactElement {
  const { t, formatDate } = useTranslator();
  const records = useRecords();
  const saveEdits = useSaveEdits();
  const openLink = useOpenLink();
  const [stored] = useState(() => {
    const source = platform ? findPlatformPost(records, campaign.id, platform) : campaign;
    return { deadline: source?.deadline ?? null, postUrl: source?.postUrl ?? null };
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(postSchema),
    defaultValues: { deadline: stored.deadline, postUrl: stored.postUrl ?? '' },
  });
  const dismissSheet = useGuardedDismiss(formState.isDirty, onDismiss);
  const postUrl = stored.postUrl ?? campaign.postUrl;
  const sharedDeadline = joinDetails(
    campaign.deadline && formatDate(campaign.deadline),
    formatDeadlineRule(t, campaign),
  );

  const savePost = handleSubmit(async (values) => {
    const changes = pickChangedFields(stored, values);
    const edit = platform
      ? createPlatformPostEdit(campaign.id, platform, changes)
      : createCampaignEdit(campaign.id, changes);
    if (Object.keys(changes).length === 0 || (await saveEdits([edit]))) onDismiss();
  });

  return (
    <Sheet
      title={platform ? getPlatformLabel(t, campaign, platform) : t('campaignDetail.post')}
      onDismiss={dismissSheet}
      footer={<Button label={t('common.save')} onPress={savePost} isLoading={formState.isSubmitting} />}
    >
      <RowsCard>
        {platform && (
          <ControlledDateField
            control={control}
            name="deadline"
            label={t('campaignField.deadline')}
            labelTone="deadline"
            initialValue={campaign.deadline ?? undefined}
            placeholder={sharedDeadline ? t('campaignDetail.sharedValue') : undefined}
            hint={sharedDeadline && t('campaignDetail.sharedDeadline', { deadline: sharedDeadline })}
          />
        )}
        <UrlField
          control={control}
          name="postUrl"
          label={t('campaignField.postUrl')}
          placeholder={platform && campaign.postUrl ? formatUrl(campaign.postUrl) : undefined}
        />
      </RowsCard>
      {platform && postUrl && (
        <Button
          variant="secondary"
          icon="open-in-new"
          label={t('campaignDetail.openPost')}
          onPress={() => openLink(postUrl)}
        />
      )}
    </Sheet>
  );
}
