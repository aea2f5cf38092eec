import { isBookingNeeded, isDateNeeded } from './agenda';
import { getNextEvent } from '../campaign/campaignList';
import type { DateString } from '../dates';
import { isEventOverdue, type CampaignEvent } from './events';
import type { Campaign, RecordSet } from '../records';
import { isCampaignFinished, isSettlementOverdue, listCampaignSettlements } from '../settlement/settlements';

/** The one thing that a campaign's card points out. It is flat, so that a shallow comparison detects a change. */
export type CampaignAlert =
  | { type: 'event'; eventType: CampaignEvent['type']; date: DateString; isOverdue: boolean }
  | { type: 'needsBooking' | 'needsDate' | 'awaitingPayment' | 'latePayment' };

export function getCampaignAlert(
  records: RecordSet,
  campaign: Campaign,
  today: DateString,
): CampaignAlert | null {
  if (campaign.status === 'published' && !isCampaignFinished(records, campaign)) {
    const settlements = listCampaignSettlements(records, campaign.id);
    const isLate = settlements.some((settlement) => isSettlementOverdue(settlement, campaign, today));
    return { type: isLate ? 'latePayment' : 'awaitingPayment' };
  }

  const event = getNextEvent(records, campaign, today);
  const isOverdue = event !== null && isEventOverdue(event, today);
  if (isBookingNeeded(campaign) && !isOverdue) return { type: 'needsBooking' };
  if (event) return { type: 'event', eventType: event.type, date: event.date, isOverdue };
  return isDateNeeded(records, campaign) ? { type: 'needsDate' } : null;
}
