import { useState, type ReactElement } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/SectionHeading';
import { useRecords } from '@/hooks/data/useRecords';
import { useOpenLink } from '@/hooks/ui/useOpenLink';
import { useTranslator } from '@/hooks/ui/useTranslator';
import {
  hasPlatformDeadlines,
  isPublishedAfterDeadline,
  listPlatformDeadlines,
} from '@/lib/domain/campaign/platformPosts';
import { formatUrl } from '@/lib/domain/parsers/url';
import type { Campaign, Platform } from '@/lib/domain/records';

import { PlatformDeadlineList } from './PlatformDeadlineList';
import { PostSheet } from './PostSheet';

interface PostSectionProps {
  campaign: Campaign;
  onLastTick(): void;
}

/** The platforms with their deadlines, ticks and links; or the one post link when they are not listed. */
export function PostSection({ campaign, onLastTick }: PostSectionProps): ReactElement {
  const { t } = useTranslator();
  const records = useRecords();
  const openLink = useOpenLink();
  const [sheet, setSheet] = useState<{ platform: Platform | null } | null>(null);
  const postSheet = sheet && (
    <PostSheet campaign={campaign} platform={sheet.platform} onDismiss={() => setSheet(null)} />
  );

  if (hasPlatformDeadlines(records, campaign)) {
    const entries = listPlatformDeadlines(records, campaign);
    const progress = {
      done: entries.filter(({ completedDate }) => completedDate).length,
      total: entries.length,
    };
    const progressKey = isPublishedAfterDeadline(campaign)
      ? 'campaignDetail.submissionProgress'
      : 'campaignDetail.platformProgress';
    return (
      <Section title={t('campaignDetail.platformDeadlines')} detail={t(progressKey, progress)}>
        <PlatformDeadlineList
          campaign={campaign}
          onLastTick={onLastTick}
          onPressPlatform={(platform) => setSheet({ platform })}
        />
        {postSheet}
      </Section>
    );
  }

  const { postUrl } = campaign;
  return (
    <Section title={t('campaignDetail.post')}>
      <RowsCard>
        <ListRow
          icon="link-variant"
          tone={postUrl ? 'publication' : 'neutral'}
          title={t('campaignField.postUrl')}
          detail={postUrl ? formatUrl(postUrl) : t('campaignDetail.addPostUrl')}
          onPress={() => setSheet({ platform: null })}
          maxDetailLines={postUrl ? 1 : undefined}
          hasChevron={!postUrl}
          trailingControl={
            postUrl && (
              <IconButton
                icon="open-in-new"
                color="mutedText"
                label={t('campaignDetail.openPost')}
                onPress={() => openLink(postUrl)}
              />
            )
          }
        />
      </RowsCard>
      {postSheet}
    </Section>
  );
}
