import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/SectionHeading';
import { useRecords } from '@/hooks/data/useRecords';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { Campaign } from '@/lib/domain/records';
import { getStatusLabel, joinDetails } from '@/lib/i18n/labels';

import { LinkPickerSheet } from './LinkPickerSheet';

interface CampaignLinkFieldProps {
  itemId: string;
  campaignId: string | null;
  onChange(campaignId: string | null): void;
  onCreateCampaign(): void;
}

/** The item's side of the link. */
export function CampaignLinkField({
  itemId,
  campaignId,
  onChange,
  onCreateCampaign,
}: CampaignLinkFieldProps): ReactElement {
  const { t, formatShortAmount } = useTranslator();
  const { campaign: campaignsById, weddingItem: itemsById } = useRecords();
  const [isPicking, setIsPicking] = useState(false);
  const linkedCampaign = campaignsById.get(campaignId ?? '');
  const linkableCampaigns = useMemo(
    () =>
      [...campaignsById.values()]
        .filter(({ status }) => status !== 'cancelled')
        .sort((first, second) => second.updatedAt - first.updatedAt),
    [campaignsById],
  );

  function getDetail(campaign: Campaign): string {
    const otherItem =
      campaign.weddingItemId === itemId ? undefined : itemsById.get(campaign.weddingItemId ?? '');
    return joinDetails(
      campaign.brand,
      getStatusLabel(t, campaign, campaign.status),
      campaign.goodsValue > 0 && t('wedding.goodsDetail', { amount: formatShortAmount(campaign.goodsValue) }),
      otherItem && t('wedding.linkedTo', { title: otherItem.title }),
    );
  }

  return (
    <Section title={t('wedding.linkedCampaign')}>
      {linkedCampaign ? (
        <RowsCard>
          <ListRow
            icon="link-variant"
            tone="publication"
            title={linkedCampaign.title}
            detail={getDetail(linkedCampaign)}
            onPress={() => router.push(`/campaign/${linkedCampaign.id}`)}
            trailingControl={
              <IconButton
                icon="link-variant-off"
                color="mutedText"
                label={t('wedding.unlink')}
                onPress={() => onChange(null)}
              />
            }
          />
        </RowsCard>
      ) : (
        <RowsCard>
          {linkableCampaigns.length > 0 && (
            <ListRow
              icon="link-variant"
              title={t('wedding.linkCampaign')}
              hasChevron
              onPress={() => setIsPicking(true)}
            />
          )}
          <ListRow
            icon="bullhorn-outline"
            title={t('wedding.createCampaign')}
            hasChevron
            onPress={onCreateCampaign}
          />
        </RowsCard>
      )}
      {isPicking && (
        <LinkPickerSheet
          title={t('wedding.linkCampaign')}
          searchLabel={t('wedding.searchCampaigns')}
          choices={linkableCampaigns}
          getDetail={getDetail}
          onChoose={({ id }) => onChange(id)}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
