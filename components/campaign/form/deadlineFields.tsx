import { Fragment, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Divider } from '@/components/ui/Card';
import { ControlledDateField, ControlledTextField } from '@/components/ui/form/ControlledFields';
import { Text } from '@/components/ui/Text';
import type { CampaignForm, CampaignFormMethods } from '@/hooks/campaign/useCampaignForm';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { createVisit } from '@/lib/domain/campaign/campaignEdits';
import { getFormRelativeDeadline } from '@/lib/domain/campaign/campaignFormSchema';
import { isDeadlineBeforeVisit } from '@/lib/domain/campaign/scheduleWarnings';
import type { DateString } from '@/lib/domain/dates';
import { hasVenueVisit } from '@/lib/domain/status';
import { listDeadlineShortcuts } from '@/lib/i18n/dateShortcuts';
import { getPlatformLabel } from '@/lib/i18n/labels';

import { CampaignDateField } from './dateFields';

function useHasVenueVisit({ control }: CampaignFormMethods): boolean {
  const [kind, visitDate, visitWindowStart, visitWindowEnd] = useWatch({
    control,
    name: ['kind', 'visitDate', 'visitWindowStart', 'visitWindowEnd'],
  });
  return hasVenueVisit({ kind, visitWindowStart, visitWindowEnd, ...createVisit(visitDate, null) });
}

export function DeadlineField({ form }: { form: CampaignForm }): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const { control, getValues, setValue } = form.methods;
  const [visitDate, deadline, offsetText] = useWatch({
    control,
    name: ['visitDate', 'deadline', 'deadlineOffsetDays'],
  });
  const pendingLabel = t(
    useHasVenueVisit(form.methods) ? 'campaignForm.setAfterVisit' : 'campaignForm.setAfterDelivery',
  );
  const isPending = offsetText !== '' && visitDate === null;

  /** A date chosen by hand replaces the rule, which would otherwise overwrite it later. */
  function clearContradictedOffset(newDeadline: DateString | null): void {
    if (newDeadline !== getFormRelativeDeadline(getValues(), form.deliveryDate)) {
      setValue('deadlineOffsetDays', '', { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <CampaignDateField
      form={form}
      name="deadline"
      labelTone="deadline"
      initialValue={visitDate ?? undefined}
      placeholder={isPending ? pendingLabel : undefined}
      shortcuts={isPending ? [] : listDeadlineShortcuts(t, today, visitDate)}
      warning={isDeadlineBeforeVisit(deadline, visitDate) ? t('campaignForm.deadlineBeforeVisit') : undefined}
      onChange={clearContradictedOffset}
    />
  );
}

export function DeadlineOffsetField({ form }: { form: CampaignForm }): ReactElement {
  const { t } = useTranslator();
  const { control, getValues, setValue } = form.methods;
  const deadlineAtFocus = useRef(getValues('deadline'));

  /** Erasing "10" passes through "1", so an empty field restores the deadline from before the typing. */
  function previewDeadline(): void {
    const deadline = getFormRelativeDeadline(getValues(), form.deliveryDate) ?? deadlineAtFocus.current;
    setValue('deadline', deadline, { shouldDirty: true });
  }

  return (
    <ControlledTextField
      control={control}
      name="deadlineOffsetDays"
      label={t(
        useHasVenueVisit(form.methods)
          ? 'campaignField.offsetAfterVisit'
          : 'campaignField.offsetAfterDelivery',
      )}
      labelTone="deadline"
      layout="inline"
      keyboardType="number-pad"
      placeholder="–"
      trailing={<Text color="mutedText">{t('campaignForm.dayUnit')}</Text>}
      onFocus={() => (deadlineAtFocus.current = getValues('deadline'))}
      onChangeText={previewDeadline}
    />
  );
}

export function PlatformDeadlineFields({ form }: { form: CampaignForm }): ReactElement {
  const { t } = useTranslator();
  const { control } = form.methods;
  const [platforms, otherPlatformName, deadlines, deadline, visitDate] = useWatch({
    control,
    name: ['platforms', 'otherPlatformName', 'platformDeadlines', 'deadline', 'visitDate'],
  });
  return (
    <>
      {platforms.map((platform, index) => (
        <Fragment key={platform}>
          {index > 0 && <Divider />}
          <ControlledDateField
            control={control}
            name={`platformDeadlines.${platform}`}
            label={t('campaignField.platformDeadline', {
              platform: getPlatformLabel(t, { platforms, otherPlatformName }, platform),
            })}
            labelTone="deadline"
            initialValue={deadline ?? undefined}
            placeholder={t('campaignForm.sameAsDeadline')}
            warning={
              isDeadlineBeforeVisit(deadlines[platform], visitDate)
                ? t('campaignForm.deadlineBeforeVisit')
                : undefined
            }
          />
        </Fragment>
      ))}
    </>
  );
}
