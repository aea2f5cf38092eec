import { useState } from 'react';

import { useRecords } from '@/hooks/data/useRecords';
import { findMatchingCampaign } from '@/lib/domain/aiImport/matchingCampaign';
import type { Campaign } from '@/lib/domain/records';

/** The match is chosen once, so that the campaign saved from this text never becomes its own match. */
export function useMatchingCampaign(text: string, brand: string | null): Campaign | undefined {
  const campaigns = useRecords((records) => records.campaign);
  const [matchId] = useState(() => findMatchingCampaign(campaigns, text, brand)?.id);
  return matchId === undefined ? undefined : campaigns.get(matchId);
}
