import { router } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { ButtonRow } from '@/components/campaign/ButtonRow';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/SectionHeading';
import { useMatchingCampaign } from '@/hooks/aiImport/useMatchingCampaign';
import { useCampaignForm } from '@/hooks/campaign/useCampaignForm';
import { useToday } from '@/hooks/data/useToday';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { hasSchedule, type Analysis } from '@/lib/domain/aiImport/analysis';
import { getDraftFields } from '@/lib/domain/aiImport/draftFields';
import { proposeTitle } from '@/lib/i18n/draftTitle';
import type { AiDraft } from '@/lib/store/aiDraftStorage';

import { DraftFields } from './DraftFields';
import { MatchCard } from './MatchCard';
import { SourceCard } from './SourceCard';

interface DraftReviewProps {
  draft: AiDraft;
  analysis: Analysis;
  notices: ReactNode;
  onChange(changes: Partial<AiDraft>): void;
  onDiscard(): void;
  onSaved(): void;
}

export function DraftReview({
  draft,
  analysis,
  notices,
  onChange,
  onDiscard,
  onSaved,
}: DraftReviewProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const confirm = useConfirm();
  const match = useMatchingCampaign(draft.rawText, analysis.draft.brand);

  function openSavedCampaign(campaignId: string): void {
    onSaved();
    router.replace(`/campaign/${campaignId}`);
  }

  const form = useCampaignForm({
    isDraft: true,
    initialFields: {
      ...getDraftFields(analysis.draft),
      title: proposeTitle(translator, analysis.draft, today),
      guideText: draft.rawText,
      source: draft.source,
    },
    restoredValues: draft.formValues ?? undefined,
    isSelectionNotice: analysis.draft.isSelected,
    onSaved: openSavedCampaign,
  });

  const { subscribe } = form.methods;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && onChange({ formValues: values }),
      }),
    [subscribe, onChange],
  );

  async function returnToText(): Promise<void> {
    const isConfirmed =
      draft.formValues === null ||
      (await confirm({
        title: t('aiImport.editTextTitle'),
        message: t('aiImport.editTextMessage'),
        confirmLabel: t('aiImport.editText'),
      }));
    if (isConfirmed) onChange({ extracted: null, formValues: null });
  }

  const { extractorType } = analysis;
  return (
    <ScrollScreen
      title={t('aiImport.title')}
      rightAction={{ icon: 'text-box-edit-outline', label: t('aiImport.editText'), onPress: returnToText }}
      footer={
        <ButtonRow secondary={<Button variant="text" label={t('aiImport.discard')} onPress={onDiscard} />}>
          <Button
            variant={match ? 'secondary' : 'primary'}
            label={t(match ? 'campaignForm.saveAsNew' : 'common.save')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </ButtonRow>
      }
    >
      {notices}
      <SourceCard draft={draft} spans={analysis.sourceSpans} />
      {match && <MatchCard campaign={match} form={form} onUpdated={() => openSavedCampaign(match.id)} />}
      <Section
        title={t(extractorType === null ? 'aiImport.enterManually' : 'aiImport.resultTitle')}
        detail={t(extractorType === 'rules' ? 'aiImport.readByRules' : 'aiImport.tapToEdit')}
      >
        {extractorType !== null && !hasSchedule(analysis.draft) && (
          <Notice severity="warning" message={t('aiImport.unreadable')} />
        )}
        <DraftFields form={form} />
      </Section>
    </ScrollScreen>
  );
}
