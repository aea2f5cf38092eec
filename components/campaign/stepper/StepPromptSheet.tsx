import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { ControlledDateField } from '@/components/ui/form/ControlledFields';
import { Sheet } from '@/components/ui/layout/Sheet';
import { Notice } from '@/components/ui/Notice';
import { useSaveStep } from '@/hooks/campaign/useSaveStep';
import { useRecords } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/data/useToday';
import { useGuardedDismiss } from '@/hooks/ui/useDiscardGuard';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getRelativeDeadline } from '@/lib/domain/campaign/campaignEdits';
import { hasPlatformDeadlines } from '@/lib/domain/campaign/platformPosts';
import {
  createStepAnswerValues,
  getStepAnswers,
  stepAnswersSchema,
  type StepAnswerOutput,
  type StepAnswerValues,
} from '@/lib/domain/campaign/stepAnswersSchema';
import { sumAmounts, type StepChange } from '@/lib/domain/campaign/stepChange';
import { formatUrl } from '@/lib/domain/parsers/url';
import { hasVenueVisit } from '@/lib/domain/status';
import { getStepName } from '@/lib/i18n/campaignLabels';
import { listPaymentShortcuts } from '@/lib/i18n/dateShortcuts';
import { getPlatformLabel, getPlatformListLabel } from '@/lib/i18n/labels';
import type { Translator } from '@/lib/i18n/translator';

import { ButtonRow } from '../ButtonRow';
import { UrlField } from '../UrlField';

interface QuestionProps {
  change: StepChange;
  control: Control<StepAnswerValues, unknown, StepAnswerOutput>;
}

function getHeading(
  { t, formatAmount }: Translator,
  change: StepChange,
): { title: string; message?: string } {
  const { campaign, settlementsToPay } = change;
  if (settlementsToPay.length > 0) {
    const parameters = { count: settlementsToPay.length, amount: formatAmount(sumAmounts(settlementsToPay)) };
    return { title: t('stepper.settleTitle'), message: t('stepper.settleMessage', parameters) };
  }
  if (change.isPublishing) return { title: t('stepper.publishTitle'), message: t('stepper.publishMessage') };
  return { title: t(hasVenueVisit(campaign) ? 'stepper.visitTitle' : 'stepper.deliveryTitle') };
}

function StartDateQuestion({ change: { campaign }, control }: QuestionProps): ReactElement {
  const { t, formatDate } = useTranslator();
  const deadline = getRelativeDeadline(useWatch({ control, name: 'startDate' }), campaign.deadlineOffsetDays);
  return (
    <RowsCard>
      <ControlledDateField
        control={control}
        name="startDate"
        label={t(hasVenueVisit(campaign) ? 'campaignField.visitDate' : 'stepper.deliveryDate')}
        hint={deadline ? t('stepper.resultingDeadline', { date: formatDate(deadline) }) : undefined}
        isRequired
      />
    </RowsCard>
  );
}

function PaidDateQuestion({ control }: Pick<QuestionProps, 'control'>): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const paidDate = useWatch({ control, name: 'paidDate' });
  return (
    <RowsCard>
      <ControlledDateField
        control={control}
        name="paidDate"
        label={t('stepper.paidDate')}
        labelTone="payment"
        warning={paidDate && paidDate > today ? t('settlementEditor.paidDateInFuture') : undefined}
        isRequired
      />
    </RowsCard>
  );
}

function PublicationQuestions({ change, control }: QuestionProps): ReactElement {
  const { t, formatAmount, formatDate } = useTranslator();
  const today = useToday();
  const { campaign, step, untickedPlatforms, automaticSettlement } = change;
  const hasPlatformList = useRecords((records) => hasPlatformDeadlines(records, campaign));
  return (
    <>
      {untickedPlatforms.length > 0 && (
        <Notice
          severity="warning"
          message={t('stepper.untickedPlatforms', {
            platforms: getPlatformListLabel(t, { ...campaign, platforms: untickedPlatforms }),
          })}
        />
      )}
      {campaign.publishDate !== null && campaign.publishDate > today && (
        <Notice
          severity="info"
          message={t('stepper.earlyPublication', { date: formatDate(campaign.publishDate) })}
        />
      )}
      <RowsCard>
        {hasPlatformList ? (
          campaign.platforms.map((platform) => (
            <UrlField
              key={platform}
              control={control}
              name={`platformUrls.${platform}`}
              label={t('stepper.platformUrl', { platform: getPlatformLabel(t, campaign, platform) })}
              placeholder={campaign.postUrl ? formatUrl(campaign.postUrl) : undefined}
            />
          ))
        ) : (
          <UrlField control={control} name="postUrl" label={t('campaignField.postUrl')} />
        )}
        {automaticSettlement && step === 'published' && (
          <ControlledDateField
            control={control}
            name="expectedPaymentDate"
            label={t('campaignField.expectedPaymentDate')}
            labelTone="payment"
            shortcuts={listPaymentShortcuts(t, today)}
            hint={t('stepper.settlementHint', { amount: formatAmount(automaticSettlement.amount) })}
          />
        )}
      </RowsCard>
    </>
  );
}

/** Asks for what a forward step needs: the start of a relative deadline, the post, or the paid date. */
export function StepPromptSheet({
  change,
  onDismiss,
}: {
  change: StepChange;
  onDismiss(): void;
}): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const records = useRecords();
  const today = useToday();
  const saveStep = useSaveStep();
  const { campaign, step } = change;
  const [initialValues] = useState(() => createStepAnswerValues(records, change, today));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(stepAnswersSchema),
    defaultValues: initialValues,
  });
  const dismissSheet = useGuardedDismiss(formState.isDirty, onDismiss);

  const submitAnswers = handleSubmit(async (output) => {
    if (await saveStep(campaign.id, step, getStepAnswers(initialValues, output))) onDismiss();
  });

  return (
    <Sheet
      {...getHeading(translator, change)}
      onDismiss={dismissSheet}
      footer={
        <ButtonRow
          secondary={
            change.isPublishing && (
              <Button variant="text" label={t('stepper.notYet')} onPress={dismissSheet} />
            )
          }
        >
          <Button
            label={t(`stepper.mark_${getStepName(campaign, step)}`)}
            onPress={submitAnswers}
            isLoading={formState.isSubmitting}
          />
        </ButtonRow>
      }
    >
      {change.needsStartDate && <StartDateQuestion change={change} control={control} />}
      {change.settlementsToPay.length > 0 && <PaidDateQuestion control={control} />}
      {change.isPublishing && <PublicationQuestions change={change} control={control} />}
    </Sheet>
  );
}
