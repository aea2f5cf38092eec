import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/data/useServices';
import type { Dependencies } from '@/lib/dependencies';
import { readAiDraft, writeAiDraft, type AiDraft } from '@/lib/store/aiDraftStorage';

export interface AiDraftState {
  /** Null while the stored draft is being read. */
  draft: AiDraft | null;
  /** True when the last write failed, so the draft would not survive a restart. */
  hasWriteFailed: boolean;
  updateDraft(changes: Partial<AiDraft>): void;
  /** Replaces the draft with a new one, which is empty unless `values` says otherwise. */
  resetDraft(values?: Partial<AiDraft>): void;
}

function createEmptyDraft({ createId, clock }: Dependencies): AiDraft {
  const createdAt = new Date(clock.getTime()).toISOString();
  return { id: createId(), rawText: '', source: 'ai_paste', extracted: null, formValues: null, createdAt };
}

/** The import in progress. Every change is written to storage. */
export function useAiDraft(): AiDraftState {
  const { dependencies } = useServices();
  const [draft, setDraft] = useState<AiDraft | null>(null);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const latestDraft = useRef(draft);

  useEffect(() => {
    void readAiDraft(dependencies.storage)
      .catch(() => null)
      .then((storedDraft) => {
        latestDraft.current = storedDraft ?? createEmptyDraft(dependencies);
        setDraft(latestDraft.current);
      });
  }, [dependencies]);

  const updateDraft = useCallback(
    (changes: Partial<AiDraft>) => {
      if (latestDraft.current === null) return;
      latestDraft.current = { ...latestDraft.current, ...changes };
      setDraft(latestDraft.current);
      writeAiDraft(dependencies.storage, latestDraft.current).then(
        () => setHasWriteFailed(false),
        () => setHasWriteFailed(true),
      );
    },
    [dependencies],
  );

  const resetDraft = useCallback(
    (values?: Partial<AiDraft>) => updateDraft({ ...createEmptyDraft(dependencies), ...values }),
    [dependencies, updateDraft],
  );

  return { draft, hasWriteFailed, updateDraft, resetDraft };
}
