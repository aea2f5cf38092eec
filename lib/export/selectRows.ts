import { listPlatformDeadlines, type PlatformDeadline } from '@/lib/domain/campaign/platformPosts';
import { getSeoulDate, type DateString } from '@/lib/domain/dates';
import type { Campaign, Platform, RecordSet } from '@/lib/domain/records';
import { getSettlementDate, type SettlementEntry } from '@/lib/domain/settlement/monthlySettlements';
import { isSettlementCounted } from '@/lib/domain/settlement/settlements';
import { getActivityDate } from '@/lib/domain/status';

import { isDateInRange, type DateRange } from './exportRange';

export const SHEET_KEYS = ['campaigns', 'progress', 'settlements'] as const;
export type SheetKey = (typeof SHEET_KEYS)[number];

export interface ProgressRow extends Omit<PlatformDeadline, 'platform'> {
  campaign: Campaign;
  /** Null in the single row of a campaign without platforms. */
  platform: Platform | null;
}

/** The rows of each sheet, oldest first. */
export interface ExportRows {
  campaigns: Campaign[];
  progress: ProgressRow[];
  settlements: SettlementEntry[];
}

function isCampaignInRange(campaign: Campaign, range: DateRange): boolean {
  const visitDate = campaign.visitAt && getSeoulDate(campaign.visitAt);
  const dates = [campaign.selectedDate, visitDate, campaign.deadline, campaign.publishDate].filter(
    (date) => date !== null,
  );
  if (dates.length === 0) return isDateInRange(getSeoulDate(campaign.createdAt), range);
  return dates.some((date) => isDateInRange(date, range));
}

function sortByDate<Row>(rows: Row[], getDate: (row: Row) => DateString): Row[] {
  return rows
    .map((row) => ({ row, date: getDate(row) }))
    .sort((first, second) => (first.date < second.date ? -1 : first.date > second.date ? 1 : 0))
    .map(({ row }) => row);
}

function listProgressRows(records: RecordSet, campaign: Campaign): ProgressRow[] {
  if (campaign.status === 'cancelled') return [];
  if (campaign.platforms.length === 0) {
    const { deadline, postUrl } = campaign;
    return [{ campaign, platform: null, deadline, postUrl, completedDate: null }];
  }
  return listPlatformDeadlines(records, campaign).map((post) => ({ ...post, campaign }));
}

function listSettlementRows(records: RecordSet, range: DateRange): SettlementEntry[] {
  const rows: SettlementEntry[] = [];
  for (const settlement of records.settlement.values()) {
    const campaign = records.campaign.get(settlement.campaignId);
    if (!campaign || !isSettlementCounted(settlement, campaign)) continue;
    const date = getSettlementDate(settlement);
    const isInRange = date === null ? isCampaignInRange(campaign, range) : isDateInRange(date, range);
    if (isInRange) rows.push({ settlement, campaign });
  }
  return sortByDate(rows, (row) => getSettlementDate(row.settlement) ?? getActivityDate(row.campaign));
}

export function selectExportRows(records: RecordSet, range: DateRange): ExportRows {
  const campaigns = sortByDate(
    [...records.campaign.values()].filter((campaign) => isCampaignInRange(campaign, range)),
    getActivityDate,
  );
  return {
    campaigns,
    progress: campaigns.flatMap((campaign) => listProgressRows(records, campaign)),
    settlements: listSettlementRows(records, range),
  };
}
