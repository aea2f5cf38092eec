import type { Campaign, RecordSet } from './records';
import { searchCampaigns } from './search';

const MAX_SUGGESTION_COUNT = 6;

/** Returns the user's earlier agencies that match `query` as search does, most used first. */
export function suggestAgencies(records: Pick<RecordSet, 'campaign'>, query: string): string[] {
  const usages = new Map<string, { campaign: Campaign; count: number }>();
  for (const campaign of records.campaign.values()) {
    const { agency } = campaign;
    if (agency) usages.set(agency, { campaign, count: (usages.get(agency)?.count ?? 0) + 1 });
  }
  // Without a title and a brand, the search matches on the agency alone.
  const candidates = [...usages.values()]
    .sort((first, second) => second.count - first.count)
    .map(({ campaign }) => ({ ...campaign, title: '', brand: null }));

  return searchCampaigns(candidates, query)
    .flatMap(({ agency }) => (agency && agency !== query.trim() ? [agency] : []))
    .slice(0, MAX_SUGGESTION_COUNT);
}
