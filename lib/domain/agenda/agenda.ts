import { addDays, listDates, type DateString } from '../dates';
import { isEventOverdue, listCampaignEvents, listOpenEvents, type ScheduleEvent } from './events';
import type { Campaign, RecordSet } from '../records';

/** Today and the next seven days. */
const AGENDA_DAY_COUNT = 8;

export interface AgendaDay {
  date: DateString;
  events: ScheduleEvent[];
}

/** What Home lists. Payments are left out: Home shows them as one total. */
export interface Agenda {
  /** The most recently missed first. */
  overdueEvents: ScheduleEvent[];
  /** One entry per day from today, also for days without events. */
  days: AgendaDay[];
  /** Visits whose day has passed while the campaign has not been stepped to visited. */
  unconfirmedVisits: ScheduleEvent[];
  /** Excludes campaigns whose window end is already listed as an event. Soonest window end first. */
  campaignsNeedingBooking: Campaign[];
  campaignsNeedingDate: Campaign[];
  /** The first event after the last of `days`, other than the end of a visit window. */
  nextLaterEvent: ScheduleEvent | null;
}

export function isBookingNeeded(campaign: Campaign): boolean {
  const { status, visitAt, visitWindowStart, visitWindowEnd } = campaign;
  return status === 'selected' && visitAt === null && (visitWindowStart !== null || visitWindowEnd !== null);
}

/** Returns true for a campaign from selected to written that has no open event. */
export function isDateNeeded(records: RecordSet, campaign: Campaign): boolean {
  const { status } = campaign;
  if (status !== 'selected' && status !== 'visited' && status !== 'written') return false;
  return !listCampaignEvents(records, campaign).some((event) => event.isOpen);
}

export function getAgenda(records: RecordSet, today: DateString): Agenda {
  const lastDate = addDays(today, AGENDA_DAY_COUNT - 1);
  const agenda: Agenda = {
    overdueEvents: [],
    days: listDates(today, AGENDA_DAY_COUNT).map((date) => ({ date, events: [] })),
    unconfirmedVisits: [],
    campaignsNeedingBooking: [],
    campaignsNeedingDate: [],
    nextLaterEvent: null,
  };

  for (const event of listOpenEvents(records)) {
    if (event.date > lastDate) {
      if (event.type === 'visitWindowEnd') agenda.campaignsNeedingBooking.push(event.campaign);
      else agenda.nextLaterEvent ??= event;
    } else if (event.date >= today) {
      agenda.days.find((day) => day.date === event.date)?.events.push(event);
    } else if (isEventOverdue(event, today)) {
      agenda.overdueEvents.push(event);
    } else {
      agenda.unconfirmedVisits.push(event);
    }
  }
  agenda.overdueEvents.reverse();

  records.campaign.forEach((campaign) => {
    if (campaign.status === 'settled' || campaign.status === 'published') return;
    if (isBookingNeeded(campaign)) {
      if (campaign.visitWindowEnd === null) agenda.campaignsNeedingBooking.push(campaign);
    } else if (isDateNeeded(records, campaign)) {
      agenda.campaignsNeedingDate.push(campaign);
    }
  });
  return agenda;
}
