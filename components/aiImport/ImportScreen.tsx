import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { Notice } from '@/components/ui/Notice';
import { useAiDraft } from '@/hooks/aiImport/useAiDraft';
import { useIncomingShares } from '@/hooks/aiImport/useIncomingShares';
import { useSnackbar } from '@/hooks/ui/useSnackbar';
import { useTranslator } from '@/hooks/ui/useTranslator';

import { DraftReview } from './DraftReview';
import { TextEntry } from './TextEntry';

/** Shows the text box until the text is analysed, and then the draft. */
export function ImportScreen(): ReactElement {
  const { t } = useTranslator();
  const showSnackbar = useSnackbar();
  const draftState = useAiDraft();
  const isFileRefused = useIncomingShares(draftState);
  const { draft, hasWriteFailed, updateDraft, resetDraft } = draftState;
  if (draft === null) return <ScrollScreen title={t('aiImport.title')}>{null}</ScrollScreen>;

  const discardDraft = (message: string): void => {
    resetDraft();
    showSnackbar(message, { label: t('common.undo'), onPress: () => resetDraft(draft) });
  };
  const notices = (
    <>
      {isFileRefused && <Notice severity="error" icon="image-off-outline" message={t('aiImport.onlyText')} />}
      {hasWriteFailed && <Notice severity="warning" message={t('aiImport.draftNotKept')} />}
    </>
  );

  if (draft.extracted === null) {
    return (
      <TextEntry
        key={draft.id}
        draft={draft}
        notices={notices}
        onChange={updateDraft}
        onClear={() => discardDraft(t('aiImport.cleared'))}
      />
    );
  }
  return (
    <DraftReview
      key={draft.id}
      draft={draft}
      analysis={draft.extracted}
      notices={notices}
      onChange={updateDraft}
      onDiscard={() => discardDraft(t('aiImport.discarded'))}
      onSaved={() => resetDraft()}
    />
  );
}
