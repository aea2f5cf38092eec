import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { RowsCard } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useRecords } from '@/hooks/data/useRecords';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useServices } from '@/hooks/data/useServices';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { isAwaitingStep } from '@/lib/domain/campaign/campaignSteps';
import {
  isPublishedAfterDeadline,
  listPlatformDeadlines,
  type PlatformDeadline,
} from '@/lib/domain/campaign/platformPosts';
import { isLastUntickedPlatform, planPlatformTick } from '@/lib/domain/campaign/stepChange';
import { countDaysBetween } from '@/lib/domain/dates';
import { MAX_DATE } from '@/lib/domain/limits';
import { formatUrl } from '@/lib/domain/parsers/url';
import type { Campaign, Platform } from '@/lib/domain/records';
import { formatDeadlineRule, formatMissingDeadline } from '@/lib/i18n/campaignLabels';
import { formatDDay } from '@/lib/i18n/formatters';
import { getPlatformLabel } from '@/lib/i18n/labels';
import { getEventTone } from '@/lib/theme/eventAppearance';

const PLATFORM_ICONS: Record<Platform, IconName> = {
  blog: 'post-outline',
  instagram: 'instagram',
  youtube: 'youtube',
  other: 'web',
};

/** Soonest first; a platform without a deadline comes last. */
function compareDeadlines(first: PlatformDeadline, second: PlatformDeadline): number {
  return countDaysBetween(second.deadline ?? MAX_DATE, first.deadline ?? MAX_DATE);
}

interface PlatformDeadlineListProps {
  campaign: Campaign;
  /** Called once every platform is ticked and the campaign is not yet published. */
  onLastTick(): void;
  onPressPlatform?(platform: Platform): void;
}

export function PlatformDeadlineList({
  campaign,
  onLastTick,
  onPressPlatform,
}: PlatformDeadlineListProps): ReactElement {
  const { t, formatDate } = useTranslator();
  const { haptics } = useServices().dependencies;
  const records = useRecords();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const isSubmission = isPublishedAfterDeadline(campaign);

  async function setTicked(platform: Platform, isTicked: boolean): Promise<void> {
    const edits = planPlatformTick(campaign, platform, isTicked ? today : null);
    if (!isTicked || !isLastUntickedPlatform(records, campaign, platform)) {
      const messageKey = isTicked ? 'campaignDetail.ticked' : 'campaignDetail.unticked';
      await saveEdits(edits, {
        message: t(messageKey, { platform: getPlatformLabel(t, campaign, platform) }),
        canUndo: true,
      });
    } else if (await saveEdits(edits)) {
      // A snackbar would cover the buttons of the sheet that opens next.
      haptics.playSuccess();
      onLastTick();
    }
  }

  function formatState({ deadline, completedDate }: PlatformDeadline): string {
    if (completedDate !== null) {
      const date = formatDate(completedDate, 'short');
      return t(isSubmission ? 'campaignDetail.submittedOn' : 'campaignDetail.postedOn', { date });
    }
    return deadline === null
      ? (formatDeadlineRule(t, campaign) ?? formatMissingDeadline(t, campaign))
      : formatDate(deadline);
  }

  return (
    <RowsCard>
      {listPlatformDeadlines(records, campaign)
        .sort(compareDeadlines)
        .map((entry) => {
          const { platform, deadline, postUrl, completedDate } = entry;
          const label = getPlatformLabel(t, campaign, platform);
          const isOpen = completedDate === null && isAwaitingStep(campaign.status, 'published');
          const tone = isOpen ? getEventTone('deadline', deadline !== null && deadline < today) : 'neutral';
          return (
            <ListRow
              key={platform}
              title={label}
              detail={[formatState(entry), postUrl && formatUrl(postUrl)].filter(Boolean).join('\n')}
              icon={PLATFORM_ICONS[platform]}
              tone={tone}
              onPress={onPressPlatform && (() => onPressPlatform(platform))}
              trailing={
                isOpen && deadline !== null && <Badge tone={tone} label={formatDDay(deadline, today)} />
              }
              trailingControl={
                <Checkbox
                  label={t(isSubmission ? 'campaignDetail.tickSubmitted' : 'campaignDetail.tickPosted', {
                    platform: label,
                  })}
                  isChecked={completedDate !== null}
                  onChange={(isChecked) => setTicked(platform, isChecked)}
                />
              }
            />
          );
        })}
    </RowsCard>
  );
}
