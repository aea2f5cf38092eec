import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/SectionHeading';
import { useRecords } from '@/hooks/data/useRecords';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { useChecklistCategories } from '@/hooks/wedding/useChecklistCategories';
import type { Campaign, WeddingItem } from '@/lib/domain/records';
import { getCampaignsByWeddingItemId } from '@/lib/domain/wedding/checklist';
import { planCampaignLink } from '@/lib/domain/wedding/edits';
import { joinDetails } from '@/lib/i18n/labels';
import { getCategoryName, getItemDetail } from '@/lib/i18n/weddingLabels';

import { LinkPickerSheet } from './LinkPickerSheet';

/** The campaign's side of the link. People without wedding items see nothing. */
export function WeddingLinkSection({ campaign }: { campaign: Campaign }): ReactElement | null {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const records = useRecords();
  const categories = useChecklistCategories();
  const saveEdits = useSaveEdits();
  const [isPicking, setIsPicking] = useState(false);
  const items = useMemo(() => categories.flatMap((category) => category.items), [categories]);
  if (items.length === 0) return null;
  const linkedItem = items.find(({ id }) => id === campaign.weddingItemId);

  function getItemCategoryName(item: WeddingItem): string | undefined {
    const category = categories.find(({ id }) => id === item.categoryId);
    return category && getCategoryName(t, category);
  }

  function getChoiceDetail(item: WeddingItem): string {
    const otherCampaign = getCampaignsByWeddingItemId(records).get(item.id);
    return joinDetails(
      getItemCategoryName(item),
      otherCampaign && t('wedding.linkedTo', { title: otherCampaign.title }),
    );
  }

  function saveLink(item: WeddingItem | null): void {
    const message = t(item ? 'wedding.linked' : 'wedding.unlinked');
    void saveEdits(planCampaignLink(campaign.id, item?.id ?? null), { message, canUndo: true });
  }

  return (
    <Section title={t('wedding.title')}>
      <RowsCard>
        {linkedItem ? (
          <ListRow
            icon="ring"
            tone="wedding"
            title={linkedItem.title}
            detail={joinDetails(
              getItemCategoryName(linkedItem),
              linkedItem.done && t('wedding.done'),
              getItemDetail(translator, linkedItem, today),
            )}
            onPress={() => router.push(`/wedding/item/${linkedItem.id}`)}
            trailingControl={
              <IconButton
                icon="link-variant-off"
                color="mutedText"
                label={t('wedding.unlink')}
                onPress={() => saveLink(null)}
              />
            }
          />
        ) : (
          <ListRow
            icon="ring"
            title={t('wedding.linkItem')}
            detail={t('wedding.linkItemDetail')}
            hasChevron
            onPress={() => setIsPicking(true)}
          />
        )}
      </RowsCard>
      {isPicking && (
        <LinkPickerSheet<WeddingItem>
          title={t('wedding.linkItem')}
          searchLabel={t('wedding.searchItems')}
          choices={items}
          getDetail={getChoiceDetail}
          onChoose={saveLink}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
