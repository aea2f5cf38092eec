import { EVENT_CATEGORIES, getEventCategory } from '@/lib/domain/agenda/calendarMonth';
import type { CampaignAlert } from '@/lib/domain/agenda/campaignAlert';
import type { CampaignEvent, ScheduleEvent } from '@/lib/domain/agenda/events';
import type { DateString } from '@/lib/domain/dates';
import type { Campaign } from '@/lib/domain/records';
import { getEventTone } from '@/lib/theme/eventAppearance';
import type { Tone } from '@/lib/theme/palette';

import { formatDDay } from './formatters';
import { getPlatformListLabel, joinDetails } from './labels';
import type { Translate, Translator } from './translator';

/** Returns for example "방문 1건, 마감 2건", or an empty string without events. */
export function formatEventCounts(t: Translate, events: readonly ScheduleEvent[]): string {
  return EVENT_CATEGORIES.flatMap((category) => {
    const count = events.filter((event) => getEventCategory(event.type) === category).length;
    return count > 0 ? t(`agenda.count_${category}`, { count }) : [];
  }).join(', ');
}

export function formatEventPlatforms(t: Translate, event: ScheduleEvent): string {
  const otherPlatformName = event.campaign?.otherPlatformName ?? null;
  return getPlatformListLabel(t, { platforms: [...event.platforms], otherPlatformName });
}

export function formatVisitWindow({ t, formatDate }: Translator, campaign: Campaign): string | null {
  const start = campaign.visitWindowStart && formatDate(campaign.visitWindowStart, 'short');
  const end = campaign.visitWindowEnd && formatDate(campaign.visitWindowEnd, 'short');
  if (start && end) return t('agenda.visitWindow', { start, end });
  if (end) return t('agenda.visitUntil', { date: end });
  return start && t('agenda.visitFrom', { date: start });
}

function formatFee({ t, formatShortAmount }: Translator, { fee, manuscriptFee }: Campaign): string | null {
  if (fee + manuscriptFee === 0) return null;
  return t(fee === 0 ? 'agenda.manuscriptFee' : 'agenda.fee', {
    amount: formatShortAmount(fee + manuscriptFee),
  });
}

function formatCampaignEvent(translator: Translator, event: CampaignEvent, date: string | null): string {
  const { t, formatTime } = translator;
  const type = t(`eventType.${event.type}`);
  const when = [date, event.time && formatTime(event.time)].filter(Boolean).join(' ');
  const platforms = formatEventPlatforms(t, event);
  const typeLabel = when ? t('agenda.datedEvent', { when, type }) : type;

  if (event.type === 'visitWindowEnd')
    return joinDetails(typeLabel, event.isOpen && t('agenda.needsBooking'));
  if (when || event.type === 'visit') return joinDetails(typeLabel, platforms);
  const postingLabel = platforms ? t('agenda.platformEvent', { platforms, type }) : type;
  return joinDetails(postingLabel, formatFee(translator, event.campaign));
}

/** Returns the line under an event's title. `hasDate` is for lists whose heading does not give the day. */
export function formatEventDetail(translator: Translator, event: ScheduleEvent, hasDate: boolean): string {
  const { t, formatDate, formatAmount } = translator;
  const date = hasDate ? formatDate(event.date, 'short') : null;
  switch (event.type) {
    case 'weddingTask':
      return joinDetails(t('agenda.weddingTask'), date);
    case 'payment': {
      const state = t(event.isOpen ? 'agenda.paymentExpected' : 'agenda.paymentReceived');
      return joinDetails(state, date, formatAmount(event.settlement.amount));
    }
    default:
      return joinDetails(
        formatCampaignEvent(translator, event, date),
        event.campaign.status === 'applied' && t('agenda.notSelectedYet'),
      );
  }
}

export function getAlertBadge(
  t: Translate,
  alert: CampaignAlert,
  today: DateString,
): { label: string; tone: Tone } {
  switch (alert.type) {
    case 'event':
      return {
        label: t(`agenda.badge_${alert.eventType}`, { dDay: formatDDay(alert.date, today) }),
        tone: getEventTone(alert.eventType, alert.isOverdue),
      };
    case 'needsBooking':
      return { label: t('agenda.needsBooking'), tone: 'visit' };
    case 'needsDate':
      return { label: t('agenda.needsDate'), tone: 'neutral' };
    case 'awaitingPayment':
      return { label: t('campaignList.awaitingPayment'), tone: 'payment' };
    case 'latePayment':
      return { label: t('campaignList.latePayment'), tone: 'danger' };
  }
}
