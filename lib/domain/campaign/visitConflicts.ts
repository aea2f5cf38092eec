import { HOUR_MS } from '../dates';
import type { Campaign, RecordSet } from '../records';

const CONFLICT_INTERVAL_MS = 2 * HOUR_MS;

export type Visit = Pick<Campaign, 'visitAt' | 'visitAllDay'>;
export type TimedVisitCampaign = Campaign & { visitAt: string };

function hasTimedVisit(campaign: Campaign): campaign is TimedVisitCampaign {
  return campaign.visitAt !== null && !campaign.visitAllDay && campaign.status !== 'cancelled';
}

/**
 * Returns the other campaigns whose timed visit starts within two hours of `visit`, inclusive,
 * earliest first. `visit.id` is absent for a campaign that has not been saved.
 */
export function findVisitConflicts(
  records: Pick<RecordSet, 'campaign'>,
  visit: Visit & { id?: string },
): TimedVisitCampaign[] {
  if (visit.visitAt === null || visit.visitAllDay) return [];

  const startMs = Date.parse(visit.visitAt);
  return [...records.campaign.values()]
    .filter(hasTimedVisit)
    .filter(
      ({ id, visitAt }) => id !== visit.id && Math.abs(Date.parse(visitAt) - startMs) <= CONFLICT_INTERVAL_MS,
    )
    .sort((first, second) => Date.parse(first.visitAt) - Date.parse(second.visitAt));
}
