import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { PillSelector } from '@/components/ui/PillSelector';
import { Section } from '@/components/ui/SectionHeading';
import type { CampaignForm } from '@/hooks/campaign/useCampaignForm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { FieldGroup } from '@/lib/domain/campaign/campaignFormLayout';
import { CAMPAIGN_KINDS } from '@/lib/domain/records';

import { CampaignField } from './CampaignField';
import { ShowMoreButton } from './ShowMoreButton';

interface CampaignFormScreenProps {
  form: CampaignForm;
  title: string;
  /** Shown above the fields. */
  header?: ReactNode;
  /** Pinned above the Save button, where it is seen from any scroll position. */
  footerNotice?: ReactNode;
  saveLabel?: string;
}

function FieldCard({ form, group }: { form: CampaignForm; group: FieldGroup }): ReactElement {
  return (
    <RowsCard>
      {group.fields.map((name) => (
        <CampaignField key={name} form={form} name={name} />
      ))}
    </RowsCard>
  );
}

export function CampaignFormScreen({
  form,
  title,
  header,
  footerNotice,
  saveLabel,
}: CampaignFormScreenProps): ReactElement {
  const { t } = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  const kind = useWatch({ control: form.methods.control, name: 'kind' });
  const { primaryGroups, secondaryGroups } = form.layout;

  return (
    <ScrollScreen
      title={title}
      footer={
        <>
          {footerNotice}
          <Button label={saveLabel ?? t('common.save')} onPress={form.submit} isLoading={form.isSubmitting} />
        </>
      }
    >
      {header}
      <PillSelector
        label={t('campaignField.kind')}
        options={CAMPAIGN_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
        value={kind}
        onChange={form.setKind}
      />
      {primaryGroups.map((group) => (
        <FieldCard key={group.name} form={form} group={group} />
      ))}
      {!isExpanded && secondaryGroups.length > 0 && <ShowMoreButton onPress={() => setIsExpanded(true)} />}
      {isExpanded &&
        secondaryGroups.map((group) => (
          <Section key={group.name} title={t(`campaignForm.group_${group.name}`)}>
            <FieldCard form={form} group={group} />
          </Section>
        ))}
    </ScrollScreen>
  );
}
