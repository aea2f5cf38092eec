/** Date combinations that deserve a warning. None of them prevents saving. */
import { listCampaignEvents } from '../agenda/events';
import { getSeoulDate, type DateString } from '../dates';
import type { Campaign, RecordSet } from '../records';

export function isDeadlineBeforeVisit(deadline: DateString | null, visitDate: DateString | null): boolean {
  return deadline !== null && visitDate !== null && deadline < visitDate;
}

export function isOutsideVisitWindow(
  { visitWindowStart, visitWindowEnd }: Pick<Campaign, 'visitWindowStart' | 'visitWindowEnd'>,
  visitDate: DateString | null,
): boolean {
  if (visitDate === null) return false;
  return visitDate < (visitWindowStart ?? visitDate) || visitDate > (visitWindowEnd ?? visitDate);
}

/** Checks the open deadlines of every platform. */
export function hasDeadlineBeforeVisit(records: RecordSet, campaign: Campaign): boolean {
  const visitDate = campaign.visitAt && getSeoulDate(campaign.visitAt);
  return listCampaignEvents(records, campaign).some(
    ({ type, isOpen, date }) => type === 'deadline' && isOpen && isDeadlineBeforeVisit(date, visitDate),
  );
}
