import { isAwaitingStep } from '@/lib/domain/campaign/campaignSteps';
import { findVisitConflicts, type Visit } from '@/lib/domain/campaign/visitConflicts';
import { getSeoulDate, getSeoulTime } from '@/lib/domain/dates';
import type { Campaign, CampaignStep, RecordSet } from '@/lib/domain/records';
import { hasVenueVisit } from '@/lib/domain/status';

import type { Translate, Translator } from './translator';

const MAX_LISTED_CONFLICTS = 3;

/** The suffix of a step's message keys. `received` replaces `visited` for a campaign without a visit. */
export function getStepName(campaign: Campaign, step: CampaignStep): CampaignStep | 'received' {
  return step === 'visited' && !hasVenueVisit(campaign) ? 'received' : step;
}

export function formatVisit(
  { formatDate, formatTime }: Translator,
  visitAt: string,
  isAllDay: boolean,
): string {
  const date = formatDate(getSeoulDate(visitAt));
  return isAllDay ? date : `${date} ${formatTime(getSeoulTime(visitAt))}`;
}

/** Returns one line per visit that conflicts with `visit`, or an empty string. */
export function formatVisitConflicts(
  translator: Translator,
  records: RecordSet,
  visit: Visit & { id?: string },
): string {
  return findVisitConflicts(records, visit)
    .slice(0, MAX_LISTED_CONFLICTS)
    .map(({ title, visitAt }) =>
      translator.t('campaignForm.visitConflict', { title, when: formatVisit(translator, visitAt, false) }),
    )
    .join('\n');
}

/** Returns for example "방문 후 7일 이내", or null without a relative deadline. */
export function formatDeadlineRule(t: Translate, campaign: Campaign): string | null {
  const count = campaign.deadlineOffsetDays;
  if (count === null) return null;
  return t(hasVenueVisit(campaign) ? 'campaignDetail.afterVisit' : 'campaignDetail.afterDelivery', { count });
}

/** Asks for a deadline only while there is still something to post. */
export function formatMissingDeadline(t: Translate, campaign: Campaign): string {
  return t(
    isAwaitingStep(campaign.status, 'published') ? 'campaignDetail.noDeadline' : 'campaignDetail.noDate',
  );
}
