import { listPlatformDeadlines } from '../campaign/platformPosts';
import { addDays, getSeoulDate, getSeoulTime, type DateString, type TimeString } from '../dates';
import type { Campaign, Platform, RecordSet, Settlement, WeddingItem } from '../records';
import { isSettlementCounted, isSettlementPaid } from '../settlement/settlements';
import { hasReachedStep } from '../status';

/** In the order in which the events of one day are listed. */
const EVENT_TYPES = ['visit', 'visitWindowEnd', 'deadline', 'publication', 'payment', 'weddingTask'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

interface EventFields {
  /** Unique, and the same on every device. */
  id: string;
  date: DateString;
  /** Set only for a visit with a time. */
  time: TimeString | null;
  isOpen: boolean;
  title: string;
  /** For an open deadline, the unticked platforms that are due on `date`. */
  platforms: readonly Platform[];
}

export interface CampaignEvent extends EventFields {
  type: 'visit' | 'visitWindowEnd' | 'deadline' | 'publication';
  campaign: Campaign;
}

export interface PaymentEvent extends EventFields {
  type: 'payment';
  campaign: Campaign;
  settlement: Settlement;
}

export interface WeddingTaskEvent extends EventFields {
  type: 'weddingTask';
  campaign: null;
  weddingItem: WeddingItem;
}

export type ScheduleEvent = CampaignEvent | PaymentEvent | WeddingTaskEvent;

/** A visit whose day has passed is not overdue: it has most likely taken place. */
export function isEventOverdue(
  event: Pick<ScheduleEvent, 'type' | 'date' | 'isOpen'>,
  today: DateString,
): boolean {
  return event.isOpen && event.date < today && event.type !== 'visit';
}

function createCampaignEvent(
  campaign: Campaign,
  type: CampaignEvent['type'],
  date: DateString,
  isOpen: boolean,
  platforms: readonly Platform[] = campaign.platforms,
  time: TimeString | null = null,
): CampaignEvent {
  const id = `${campaign.id}:${type}:${date}`;
  return { id, type, date, time, isOpen, title: campaign.title, platforms, campaign };
}

/** Returns one event per distinct date: platforms that are due on the same day share it. */
function deriveDeadlineEvents(records: RecordSet, campaign: Campaign, isPublished: boolean): CampaignEvent[] {
  if (campaign.platforms.length === 0) {
    if (campaign.deadline === null) return [];
    return [createCampaignEvent(campaign, 'deadline', campaign.deadline, !isPublished)];
  }

  const events: CampaignEvent[] = [];
  for (const { platform, deadline, completedDate } of listPlatformDeadlines(records, campaign)) {
    if (deadline === null) continue;
    const isOpen = !isPublished && completedDate === null;
    const sharedEvent = events.find((event) => event.date === deadline);
    if (!sharedEvent) {
      events.push(createCampaignEvent(campaign, 'deadline', deadline, isOpen, [platform]));
    } else if (sharedEvent.isOpen === isOpen) {
      sharedEvent.platforms = [...sharedEvent.platforms, platform];
    } else if (isOpen) {
      sharedEvent.isOpen = true;
      sharedEvent.platforms = [platform];
    }
  }
  return events;
}

function deriveCampaignEvents(records: RecordSet, campaign: Campaign): CampaignEvent[] {
  const { status, visitAt, visitWindowEnd, publishDate, platforms } = campaign;
  if (status === 'cancelled') return [];

  const isPublished = hasReachedStep(status, 'published');
  const events = deriveDeadlineEvents(records, campaign, isPublished);
  if (visitAt !== null) {
    const time = campaign.visitAllDay ? null : getSeoulTime(visitAt);
    const isOpen = !hasReachedStep(status, 'visited');
    events.push(createCampaignEvent(campaign, 'visit', getSeoulDate(visitAt), isOpen, platforms, time));
  }
  if (visitWindowEnd !== null) {
    const isOpen = status === 'selected' && visitAt === null;
    events.push(createCampaignEvent(campaign, 'visitWindowEnd', visitWindowEnd, isOpen));
  }
  if (publishDate !== null) {
    events.push(createCampaignEvent(campaign, 'publication', publishDate, !isPublished));
  }
  return events;
}

const campaignEventCache = new WeakMap<
  Campaign,
  { platformPosts: RecordSet['platformPost']; events: CampaignEvent[] }
>();

/** Returns a campaign's open and closed events other than payments, unsorted. */
export function listCampaignEvents(records: RecordSet, campaign: Campaign): readonly CampaignEvent[] {
  const cached = campaignEventCache.get(campaign);
  if (cached?.platformPosts === records.platformPost) return cached.events;
  const events = deriveCampaignEvents(records, campaign);
  campaignEventCache.set(campaign, { platformPosts: records.platformPost, events });
  return events;
}

function derivePaymentEvent(
  records: RecordSet,
  settlement: Settlement,
  date: DateString,
): PaymentEvent | null {
  const campaign = records.campaign.get(settlement.campaignId);
  if (!campaign || campaign.status === 'cancelled') return null;
  if (!isSettlementCounted(settlement, campaign)) return null;
  const { title, platforms } = campaign;
  const isOpen = !isSettlementPaid(settlement);
  const id = `${settlement.id}:payment:${date}`;
  return { id, type: 'payment', date, time: null, isOpen, title, platforms, campaign, settlement };
}

function deriveWeddingTaskEvent(weddingItem: WeddingItem): WeddingTaskEvent | null {
  const { dueDate: date, done, title } = weddingItem;
  if (date === null) return null;
  const id = `${weddingItem.id}:weddingTask:${date}`;
  return {
    id,
    type: 'weddingTask',
    date,
    time: null,
    isOpen: !done,
    title,
    platforms: [],
    campaign: null,
    weddingItem,
  };
}

/** Orders by date, then timed visits by time, then by type. The id makes the order the same on every device. */
export function compareEvents(first: ScheduleEvent, second: ScheduleEvent): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.time !== second.time) return (first.time ?? '24:00') < (second.time ?? '24:00') ? -1 : 1;
  if (first.type !== second.type) return EVENT_TYPES.indexOf(first.type) - EVENT_TYPES.indexOf(second.type);
  return first.id < second.id ? -1 : 1;
}

function listWeddingTaskEvents(records: RecordSet): WeddingTaskEvent[] {
  return [...records.weddingItem.values()].flatMap((item) => deriveWeddingTaskEvent(item) ?? []);
}

const openEventCache = new WeakMap<RecordSet, ScheduleEvent[]>();

/** Returns the open events other than payments, sorted. Home, the widget and reminders share the result. */
export function listOpenEvents(records: RecordSet): readonly ScheduleEvent[] {
  const cachedEvents = openEventCache.get(records);
  if (cachedEvents) return cachedEvents;

  const events: ScheduleEvent[] = listWeddingTaskEvents(records);
  records.campaign.forEach((campaign) => {
    const { status } = campaign;
    if (status === 'settled' || status === 'published' || status === 'cancelled') return;
    events.push(...listCampaignEvents(records, campaign));
  });
  const openEvents = events.filter((event) => event.isOpen).sort(compareEvents);
  openEventCache.set(records, openEvents);
  return openEvents;
}

/** Returns the open and closed payments from `startDate` to `endDate` inclusive, unsorted. */
export function listPaymentEvents(
  records: RecordSet,
  startDate: DateString,
  endDate: DateString,
): PaymentEvent[] {
  const events: PaymentEvent[] = [];
  records.settlement.forEach((settlement) => {
    const date = settlement.paidDate ?? settlement.expectedDate;
    if (date === null || date < startDate || date > endDate) return;
    const event = derivePaymentEvent(records, settlement, date);
    if (event) events.push(event);
  });
  return events;
}

/** Returns the open and closed events of every type from `startDate` to `endDate` inclusive, sorted. */
export function listEvents(records: RecordSet, startDate: DateString, endDate: DateString): ScheduleEvent[] {
  // An instant's date prefix is within a day of its date in Seoul.
  const minInstant = addDays(startDate, -1);
  const maxInstant = addDays(endDate, 2);

  // Comparing the stored dates first avoids deriving the events of years of history.
  const candidates = new Set<Campaign>();
  records.campaign.forEach((campaign) => {
    const { deadline, visitAt, visitWindowEnd, publishDate } = campaign;
    const isCandidate =
      (deadline !== null && deadline >= startDate && deadline <= endDate) ||
      (visitAt !== null && visitAt > minInstant && visitAt < maxInstant) ||
      (visitWindowEnd !== null && visitWindowEnd >= startDate && visitWindowEnd <= endDate) ||
      (publishDate !== null && publishDate >= startDate && publishDate <= endDate);
    if (isCandidate) candidates.add(campaign);
  });
  records.platformPost.forEach(({ campaignId, deadline }) => {
    if (deadline === null || deadline < startDate || deadline > endDate) return;
    const campaign = records.campaign.get(campaignId);
    if (campaign) candidates.add(campaign);
  });

  const events: ScheduleEvent[] = [
    ...listWeddingTaskEvents(records),
    ...listPaymentEvents(records, startDate, endDate),
  ];
  candidates.forEach((campaign) => events.push(...listCampaignEvents(records, campaign)));
  return events.filter(({ date }) => date >= startDate && date <= endDate).sort(compareEvents);
}
