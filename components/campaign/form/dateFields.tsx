import type { ComponentProps, ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Badge } from '@/components/ui/Badge';
import { ControlledDateField } from '@/components/ui/form/ControlledFields';
import type { CampaignForm } from '@/hooks/campaign/useCampaignForm';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { DRAFT_DATE_FIELDS } from '@/lib/domain/campaign/campaignFormLayout';
import { listOffsetShortcuts, listPaymentShortcuts } from '@/lib/i18n/dateShortcuts';

type WindowFieldName = 'visitWindowStart' | 'visitWindowEnd';

interface CampaignDateFieldProps extends Omit<
  ComponentProps<typeof ControlledDateField>,
  'control' | 'name' | 'label'
> {
  form: CampaignForm;
  name: WindowFieldName | 'visitDate' | 'deadline' | 'publishDate' | 'selectedDate' | 'expectedPaymentDate';
}

/** In a draft the row stays compact: it has no shortcuts, and it flags a date that the analysis missed. */
export function CampaignDateField({
  form,
  name,
  shortcuts,
  placeholder,
  ...props
}: CampaignDateFieldProps): ReactElement {
  const { t } = useTranslator();
  const isFlagged = form.isDraft && DRAFT_DATE_FIELDS.includes(name);
  return (
    <ControlledDateField
      {...props}
      control={form.methods.control}
      name={name}
      label={t(`campaignField.${name}`)}
      shortcuts={form.isDraft ? undefined : shortcuts}
      placeholder={
        placeholder ?? (isFlagged ? <Badge tone="deadline" label={t('campaignForm.notFound')} /> : undefined)
      }
    />
  );
}

export function VisitWindowField({
  form,
  name,
}: {
  form: CampaignForm;
  name: WindowFieldName;
}): ReactElement {
  const { t } = useTranslator();
  const { control, trigger } = form.methods;
  const start = useWatch({ control, name: 'visitWindowStart' });
  const hasStart = name === 'visitWindowEnd' && start !== null;
  return (
    <CampaignDateField
      form={form}
      name={name}
      labelTone="visit"
      initialValue={start ?? undefined}
      shortcuts={hasStart ? listOffsetShortcuts(t, 'campaignForm.afterStart', start, [7, 10, 14]) : []}
      onChange={() => trigger('visitWindowEnd')}
    />
  );
}

export function PublishDateField({ form }: { form: CampaignForm }): ReactElement {
  const { t } = useTranslator();
  const deadline = useWatch({ control: form.methods.control, name: 'deadline' });
  return (
    <CampaignDateField
      form={form}
      name="publishDate"
      labelTone="publication"
      initialValue={deadline ?? undefined}
      shortcuts={
        deadline === null ? [] : listOffsetShortcuts(t, 'campaignForm.afterDeadline', deadline, [1, 3])
      }
    />
  );
}

/** Only on a new campaign does the date decide the status, so only there does its absence mean "not selected". */
export function SelectedDateField({ form }: { form: CampaignForm }): ReactElement {
  const { t } = useTranslator();
  const isDecidingStatus = form.campaignId === undefined && !form.isDraft;
  return (
    <CampaignDateField
      form={form}
      name="selectedDate"
      labelTone="neutral"
      placeholder={isDecidingStatus ? t('campaignForm.notSelectedYet') : undefined}
    />
  );
}

export function PaymentDateField({ form }: { form: CampaignForm }): ReactElement {
  const { t } = useTranslator();
  return (
    <CampaignDateField
      form={form}
      name="expectedPaymentDate"
      labelTone="payment"
      shortcuts={listPaymentShortcuts(t, useToday())}
    />
  );
}
