const NO_RECORDS: readonly never[] = [];

type CampaignLookup<Child> = (records: ReadonlyMap<string, Child>, campaignId: string) => readonly Child[];

/**
 * Returns a lookup of records by `campaignId`. It indexes each immutable map once, so the array that
 * it returns is stable until the map is replaced.
 */
export function createCampaignLookup<Child extends { campaignId: string }>(): CampaignLookup<Child> {
  const indexCache = new WeakMap<ReadonlyMap<string, Child>, Map<string, Child[]>>();
  return (records, campaignId) => {
    let index = indexCache.get(records);
    if (!index) {
      index = new Map();
      for (const record of records.values()) {
        const group = index.get(record.campaignId);
        if (group) group.push(record);
        else index.set(record.campaignId, [record]);
      }
      indexCache.set(records, index);
    }
    return index.get(campaignId) ?? NO_RECORDS;
  };
}
