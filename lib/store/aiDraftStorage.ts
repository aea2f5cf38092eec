import type { KeyValueStorage } from '@/lib/dependencies';
import type { Analysis } from '@/lib/domain/aiImport/analysis';
import type { CampaignFormValues } from '@/lib/domain/campaign/campaignFormSchema';
import type { Instant } from '@/lib/domain/dates';
import type { CampaignSource } from '@/lib/domain/records';

/** The `user:` prefix makes sign-out delete the draft. */
const DRAFT_KEY = 'user:aiDraft';

/** The one import in progress. It stays on the phone and is never synced. */
export interface AiDraft {
  id: string;
  rawText: string;
  source: Exclude<CampaignSource, 'manual'>;
  /** Null until `rawText` has been analysed. */
  extracted: Analysis | null;
  /** Null until the user edits the extracted fields. */
  formValues: CampaignFormValues | null;
  createdAt: Instant;
}

export async function readAiDraft(storage: KeyValueStorage): Promise<AiDraft | null> {
  const json = await storage.getItem(DRAFT_KEY);
  return json === null ? null : (JSON.parse(json) as AiDraft);
}

/** A draft without text is deleted. */
export function writeAiDraft(storage: KeyValueStorage, draft: AiDraft): Promise<void> {
  return draft.rawText === ''
    ? storage.removeItem(DRAFT_KEY)
    : storage.setItem(DRAFT_KEY, JSON.stringify(draft));
}
