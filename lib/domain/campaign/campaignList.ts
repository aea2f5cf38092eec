import { compareEvents, isEventOverdue, listCampaignEvents, type CampaignEvent } from '../agenda/events';
import type { DateString } from '../dates';
import type { Campaign, CampaignKind, CampaignStatus, RecordSet } from '../records';
import { searchCampaigns } from './search';
import { isCampaignFinished } from '../settlement/settlements';
import { getActivityDate } from '../status';

/** `active` is every campaign that is neither finished nor cancelled. */
export type StatusFilter = 'all' | 'active' | 'finished' | CampaignStatus;

export interface CampaignFilter {
  query: string;
  status: StatusFilter;
  kind: CampaignKind | null;
}

export interface CampaignList {
  campaigns: Campaign[];
  /** How many campaigns these status filters would list with the same query and kind. */
  counts: Record<'active' | 'applied' | 'finished', number>;
}

/** Returns the open event to act on first. A past visit comes last, because it hides the deadline after it. */
export function getNextEvent(
  records: RecordSet,
  campaign: Campaign,
  today: DateString,
): CampaignEvent | null {
  const events = listCampaignEvents(records, campaign)
    .filter((event) => event.isOpen)
    .sort(compareEvents);
  return events.find((event) => event.date >= today || isEventOverdue(event, today)) ?? events[0] ?? null;
}

/** Groups by date and sorts only the dates, which is several times faster than a comparator on every pair. */
function sortByActivityDateDescending(campaigns: readonly Campaign[]): Campaign[] {
  const campaignsByDate = new Map<DateString, Campaign[]>();
  campaigns.forEach((campaign) => {
    const date = getActivityDate(campaign);
    const group = campaignsByDate.get(date);
    if (group) group.push(campaign);
    else campaignsByDate.set(date, [campaign]);
  });
  const groups = [...campaignsByDate.keys()].sort().map((date) => campaignsByDate.get(date) ?? []);
  return ([] as Campaign[]).concat(...groups).reverse();
}

/** Work to do comes first, soonest first; then work without a date; then campaigns that await payment. */
function sortByUrgency(records: RecordSet, campaigns: readonly Campaign[], today: DateString): Campaign[] {
  const scheduled: CampaignEvent[] = [];
  const unscheduled: Campaign[] = [];
  const published: Campaign[] = [];
  for (const campaign of campaigns) {
    if (campaign.status === 'published') {
      published.push(campaign);
      continue;
    }
    const nextEvent = getNextEvent(records, campaign, today);
    if (nextEvent) scheduled.push(nextEvent);
    else unscheduled.push(campaign);
  }
  return [
    ...scheduled.sort(compareEvents).map((event) => event.campaign),
    ...sortByActivityDateDescending(unscheduled),
    ...sortByActivityDateDescending(published),
  ];
}

/** Lists active campaigns by urgency, followed by finished and cancelled ones, most recent first. */
export function getCampaignList(records: RecordSet, today: DateString, filter: CampaignFilter): CampaignList {
  const { query, status, kind } = filter;
  const found = searchCampaigns([...records.campaign.values()], query);
  const matches = kind === null ? found : found.filter((campaign) => campaign.kind === kind);

  const active: Campaign[] = [];
  const finished: Campaign[] = [];
  const cancelled: Campaign[] = [];
  matches.forEach((campaign) => {
    if (campaign.status === 'cancelled') cancelled.push(campaign);
    else if (campaign.status === 'settled' || isCampaignFinished(records, campaign)) finished.push(campaign);
    else active.push(campaign);
  });

  function listFilteredCampaigns(): Campaign[] {
    if (status === 'active') return sortByUrgency(records, active, today);
    if (status === 'finished') return sortByActivityDateDescending(finished);
    const filterByStatus = (campaigns: Campaign[]): Campaign[] =>
      status === 'all' ? campaigns : campaigns.filter((campaign) => campaign.status === status);
    return sortByUrgency(records, filterByStatus(active), today).concat(
      sortByActivityDateDescending(filterByStatus(finished.concat(cancelled))),
    );
  }

  const appliedCount = active.filter((campaign) => campaign.status === 'applied').length;
  return {
    campaigns: listFilteredCampaigns(),
    counts: { active: active.length, applied: appliedCount, finished: finished.length },
  };
}
