import type { ReactElement } from 'react';

import { ControlledAmountField, ControlledTextField } from '@/components/ui/form/ControlledFields';
import type { CampaignForm } from '@/hooks/campaign/useCampaignForm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { FieldName } from '@/lib/domain/campaign/campaignFormLayout';
import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from '@/lib/domain/limits';

import { UrlField } from '../UrlField';
import { AgencyField } from './AgencyField';
import { PaymentDateField, PublishDateField, SelectedDateField, VisitWindowField } from './dateFields';
import { DeadlineField, DeadlineOffsetField, PlatformDeadlineFields } from './deadlineFields';
import { PlatformsField } from './PlatformsField';
import { VisitDateField, VisitTimeField } from './visitFields';

/** Renders the row of one form field. */
export function CampaignField({ form, name }: { form: CampaignForm; name: FieldName }): ReactElement {
  const { t } = useTranslator();
  const { control } = form.methods;

  switch (name) {
    case 'platforms':
      return <PlatformsField form={form} />;
    case 'agency':
      return <AgencyField form={form} />;
    case 'visitDate':
      return <VisitDateField form={form} />;
    case 'visitTime':
      return <VisitTimeField form={form} />;
    case 'visitWindowStart':
    case 'visitWindowEnd':
      return <VisitWindowField form={form} name={name} />;
    case 'deadline':
      return <DeadlineField form={form} />;
    case 'platformDeadlines':
      return <PlatformDeadlineFields form={form} />;
    case 'deadlineOffsetDays':
      return <DeadlineOffsetField form={form} />;
    case 'publishDate':
      return <PublishDateField form={form} />;
    case 'selectedDate':
      return <SelectedDateField form={form} />;
    case 'expectedPaymentDate':
      return <PaymentDateField form={form} />;
  }

  const fieldProps = { control, name, label: t(`campaignField.${name}`) };
  switch (name) {
    case 'title':
      return (
        <ControlledTextField
          {...fieldProps}
          placeholder={t('campaignForm.placeholder_title')}
          lengthLimit={MAX_NAME_LENGTH}
          autoFocus={form.methods.getValues('title') === ''}
        />
      );
    case 'brand':
    case 'otherPlatformName':
      return (
        <ControlledTextField
          {...fieldProps}
          layout="inline"
          placeholder={t(`campaignForm.placeholder_${name}`)}
          lengthLimit={MAX_NAME_LENGTH}
        />
      );
    case 'fee':
    case 'manuscriptFee':
    case 'goodsValue':
      return <ControlledAmountField {...fieldProps} labelTone="payment" />;
    case 'expenseAmount':
      return <ControlledAmountField {...fieldProps} />;
    case 'contactPhone':
      return (
        <ControlledTextField
          {...fieldProps}
          layout="inline"
          keyboardType="phone-pad"
          placeholder={t('campaignForm.placeholder_contactPhone')}
        />
      );
    case 'guideUrl':
    case 'postUrl':
      return <UrlField {...fieldProps} />;
    case 'keywords':
      return (
        <ControlledTextField
          {...fieldProps}
          autoCapitalize="none"
          placeholder={t('campaignForm.placeholder_keywords')}
        />
      );
    case 'guideText':
    case 'notes':
      return (
        <ControlledTextField
          {...fieldProps}
          multiline
          placeholder={t(`campaignForm.placeholder_${name}`)}
          lengthLimit={MAX_LONG_TEXT_LENGTH}
        />
      );
  }
}
