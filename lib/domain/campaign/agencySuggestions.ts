import type { RecordSet } from '../records';
import { searchCampaigns } from './search';

const MAX_SUGGESTION_COUNT = 4;

/** Returns the user's earlier agencies that match `query` as search does, most used first. */
export function suggestAgencies(records: Pick<RecordSet, 'campaign'>, query: string): string[] {
  const useCounts = new Map<string, number>();
  for (const { agency } of records.campaign.values()) {
    if (agency) useCounts.set(agency, (useCounts.get(agency) ?? 0) + 1);
  }
  const candidates = [...useCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([agency]) => ({ title: agency }));

  return searchCampaigns(candidates, query)
    .map(({ title }) => title)
    .filter((agency) => agency !== query.trim())
    .slice(0, MAX_SUGGESTION_COUNT);
}
