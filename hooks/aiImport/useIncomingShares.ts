import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/hooks/data/useServices';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useTranslator } from '@/hooks/ui/useTranslator';

import type { AiDraftState } from './useAiDraft';

/** Moves each share into the draft, asking before it replaces other text. Returns true after a file was refused. */
export function useIncomingShares({ draft, resetDraft }: AiDraftState): boolean {
  const { incomingShares } = useServices().dependencies;
  const { t } = useTranslator();
  const confirm = useConfirm();
  const isReady = useIsFocused() && draft !== null;
  /** The refusal is shown for as long as the text is what it was when the file arrived. */
  const [textAtRefusal, setTextAtRefusal] = useState<string | null>(null);

  const takeShare = useEffectEvent(async () => {
    const share = incomingShares.readShare();
    if (share === null || draft === null) return;
    incomingShares.clearShare();
    setTextAtRefusal(share.type === 'file' ? draft.rawText : null);
    if (share.type === 'file' || share.text === draft.rawText) return;

    const canReplace =
      draft.rawText === '' ||
      (await confirm({
        title: t('aiImport.replaceTitle'),
        message: t('aiImport.replaceMessage'),
        confirmLabel: t('aiImport.replace'),
        cancelLabel: t('aiImport.keepDraft'),
      }));
    if (canReplace) resetDraft({ rawText: share.text, source: 'ai_share' });
  });

  useEffect(() => {
    if (!isReady) return;
    return incomingShares.subscribe(() => void takeShare());
  }, [incomingShares, isReady]);

  return textAtRefusal !== null && textAtRefusal === draft?.rawText;
}
