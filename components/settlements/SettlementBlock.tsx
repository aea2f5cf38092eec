import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, RowsCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useRecords } from '@/hooks/data/useRecords';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { Campaign, Settlement } from '@/lib/domain/records';
import { isAutomaticSettlementAhead, listCampaignSettlements } from '@/lib/domain/settlement/settlements';
import { getNetAmount, getTaxWithheld, isNetAmountEstimated } from '@/lib/domain/settlement/withholding';

import { Footnote } from './Footnote';
import { SettlementRow } from './SettlementRow';

const AMOUNT_FIELDS = ['fee', 'manuscriptFee', 'goodsValue', 'expenseAmount'] as const;

/** Fees come before reimbursements; the id keeps the order the same on every device. */
function compareSettlements(first: Settlement, second: Settlement): number {
  return first.type + first.id < second.type + second.id ? -1 : 1;
}

function SettlementCard({
  settlement,
  campaign,
}: {
  settlement: Settlement;
  campaign: Campaign;
}): ReactElement {
  const { t, formatAmount } = useTranslator();
  const netLabel = isNetAmountEstimated(settlement)
    ? t('settlements.estimatedNet', { withholding: t(`withholdingType.${settlement.withholdingType}`) })
    : t('settlements.actualNet');
  return (
    <RowsCard>
      <SettlementRow settlement={settlement} campaign={campaign} titleSource="type" />
      {getTaxWithheld(settlement) > 0 && (
        <ValueRow label={netLabel} value={formatAmount(getNetAmount(settlement))} />
      )}
    </RowsCard>
  );
}

/** The section of Campaign Detail with the campaign's amounts and its settlements. */
export function SettlementBlock({ campaign }: { campaign: Campaign }): ReactElement {
  const { t, formatAmount, formatDate } = useTranslator();
  const settlements = useRecords((records) => listCampaignSettlements(records, campaign.id));
  const amountFields = AMOUNT_FIELDS.filter((field) => campaign[field] > 0);
  const promisedDate = settlements.some(({ type }) => type === 'fee') ? null : campaign.expectedPaymentDate;
  const hasTerms = amountFields.length > 0 || promisedDate !== null;

  return (
    <Section
      title={t('settlements.title')}
      action={{
        label: t('settlements.add'),
        onPress: () => router.push(`/settlement/new?campaignId=${campaign.id}`),
      }}
    >
      {hasTerms && (
        <RowsCard>
          {amountFields.map((field) => (
            <ValueRow key={field} label={t(`campaignField.${field}`)} value={formatAmount(campaign[field])} />
          ))}
          {promisedDate && (
            <ValueRow label={t('campaignField.expectedPaymentDate')} value={formatDate(promisedDate)} />
          )}
        </RowsCard>
      )}
      {[...settlements].sort(compareSettlements).map((settlement) => (
        <SettlementCard key={settlement.id} settlement={settlement} campaign={campaign} />
      ))}
      {isAutomaticSettlementAhead(campaign, settlements) && (
        <Footnote
          text={t('settlements.automaticAhead', {
            amount: formatAmount(campaign.fee + campaign.manuscriptFee),
          })}
        />
      )}
      {!hasTerms && settlements.length === 0 && (
        <Card>
          <Text color="mutedText">{t('settlements.noneYet')}</Text>
        </Card>
      )}
    </Section>
  );
}
