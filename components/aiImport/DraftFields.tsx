import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { CampaignField } from '@/components/campaign/form/CampaignField';
import { ShowMoreButton } from '@/components/campaign/form/ShowMoreButton';
import { RowsCard } from '@/components/ui/Card';
import { ControlledTextField } from '@/components/ui/form/ControlledFields';
import { OptionSheet } from '@/components/ui/layout/OptionSheet';
import { ValueRow } from '@/components/ui/ValueRow';
import type { CampaignForm } from '@/hooks/campaign/useCampaignForm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getDraftLayout } from '@/lib/domain/aiImport/draftLayout';
import { listFieldsInDisplayOrder, type FieldName } from '@/lib/domain/campaign/campaignFormLayout';
import { MAX_NAME_LENGTH } from '@/lib/domain/limits';
import { CAMPAIGN_KINDS } from '@/lib/domain/records';

function KindRow({ form }: { form: CampaignForm }): ReactElement {
  const { t } = useTranslator();
  const [isChoosing, setIsChoosing] = useState(false);
  const kind = useWatch({ control: form.methods.control, name: 'kind' });
  const label = t('campaignField.kind');
  return (
    <>
      <ValueRow label={label} value={t(`kind.${kind}`)} hasChevron onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <OptionSheet
          title={label}
          options={CAMPAIGN_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
          value={kind}
          onChange={form.setKind}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

/** The campaign form's rows in one compact card, so that the dates and the fee fit on the first screen. */
export function DraftFields({ form }: { form: CampaignForm }): ReactElement {
  const { t } = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  const [initialValues] = useState(() => form.methods.getValues());
  const { summaryFields, otherFields } = getDraftLayout(listFieldsInDisplayOrder(form.layout), initialValues);
  const renderField = (name: FieldName): ReactElement => <CampaignField key={name} form={form} name={name} />;

  return (
    <>
      <RowsCard>
        <ControlledTextField
          control={form.methods.control}
          name="title"
          label={t('campaignField.title')}
          layout="inline"
          lengthLimit={MAX_NAME_LENGTH}
        />
        <KindRow form={form} />
        {summaryFields.map(renderField)}
      </RowsCard>
      {isExpanded ? (
        <RowsCard>{otherFields.map(renderField)}</RowsCard>
      ) : (
        <ShowMoreButton onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
