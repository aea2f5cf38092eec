import type { SectionHeadingProps } from '@/components/ui/SectionHeading';
import type { Agenda } from '@/lib/domain/agenda/agenda';
import type { ScheduleEvent } from '@/lib/domain/agenda/events';
import type { Campaign } from '@/lib/domain/records';
import type { MessageKey, Translator } from '@/lib/i18n/translator';

/** More overdue rows than this would push today's events off the first screen. */
const COLLAPSED_OVERDUE_COUNT = 3;

interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type HomeItem = { key: string } & (
  | ({ type: 'heading' } & SectionHeadingProps)
  | ({ type: 'event'; event: ScheduleEvent; hasDate: boolean } & SegmentPosition)
  | ({ type: 'campaign'; campaign: Campaign } & SegmentPosition)
  | { type: 'overdueToggle'; label: string }
  | { type: 'freeWeek' }
);

function createEventItems(events: readonly ScheduleEvent[], hasDate: boolean): HomeItem[] {
  return events.map((event, index) => ({
    type: 'event',
    key: event.id,
    event,
    hasDate,
    isFirst: index === 0,
    isLast: index === events.length - 1,
  }));
}

function createCampaignItems(campaigns: readonly Campaign[]): HomeItem[] {
  return campaigns.map((campaign, index) => ({
    type: 'campaign',
    key: campaign.id,
    campaign,
    isFirst: index === 0,
    isLast: index === campaigns.length - 1,
  }));
}

function createSection(heading: SectionHeadingProps, rows: HomeItem[]): HomeItem[] {
  return rows.length === 0 ? [] : [{ type: 'heading', key: heading.title, ...heading }, ...rows];
}

function createOverdueSection({ t }: Translator, events: ScheduleEvent[], isExpanded: boolean): HomeItem[] {
  const heading = {
    title: t('home.overdue'),
    color: 'danger',
    detail: t('common.itemCount', { count: events.length }),
  } as const;
  const hiddenCount = events.length - COLLAPSED_OVERDUE_COUNT;
  // The toggle takes as much room as one row.
  if (hiddenCount <= 1) return createSection(heading, createEventItems(events, true));

  const label = isExpanded ? t('home.showLess') : t('home.showMore', { count: hiddenCount });
  return createSection(heading, [
    ...createEventItems(isExpanded ? events : events.slice(0, COLLAPSED_OVERDUE_COUNT), true),
    { type: 'overdueToggle', key: 'overdueToggle', label },
  ]);
}

function createDaySections({ t, formatDate }: Translator, { days, nextLaterEvent }: Agenda): HomeItem[] {
  const items = days.flatMap(({ date, events }, index) => {
    const title = [t('common.today'), t('common.tomorrow')][index] ?? t('home.inDays', { count: index });
    return createSection({ title, detail: formatDate(date) }, createEventItems(events, false));
  });
  if (items.length > 0) return items;
  if (nextLaterEvent === null) return [{ type: 'freeWeek', key: 'freeWeek' }];
  return createSection(
    { title: t('home.nextEvent'), detail: formatDate(nextLaterEvent.date) },
    createEventItems([nextLaterEvent], false),
  );
}

/** Flattens the agenda into the items of one virtualized list. */
export function createHomeItems(
  translator: Translator,
  agenda: Agenda,
  isOverdueExpanded: boolean,
): HomeItem[] {
  const { t } = translator;
  const createCountedSection = (titleKey: MessageKey, rows: HomeItem[]): HomeItem[] =>
    createSection({ title: t(titleKey), detail: t('common.itemCount', { count: rows.length }) }, rows);

  return [
    ...createOverdueSection(translator, agenda.overdueEvents, isOverdueExpanded),
    ...createDaySections(translator, agenda),
    ...createCountedSection('home.needsBooking', createCampaignItems(agenda.campaignsNeedingBooking)),
    ...createCountedSection('home.unconfirmedVisits', createEventItems(agenda.unconfirmedVisits, true)),
    ...createCountedSection('home.needsDate', createCampaignItems(agenda.campaignsNeedingDate)),
  ];
}
