import { useState, type ReactElement } from 'react';

import { Chip, ChipScroller } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/layout/OptionSheet';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { CampaignList, StatusFilter } from '@/lib/domain/campaign/campaignList';
import { CAMPAIGN_KINDS, CAMPAIGN_STATUSES, type CampaignKind } from '@/lib/domain/records';
import { formatNumber } from '@/lib/i18n/formatters';
import type { Translate } from '@/lib/i18n/translator';

const STATUS_SHORTCUTS = ['active', 'applied', 'finished'] as const;
const STATUS_OPTIONS: readonly StatusFilter[] = ['all', ...CAMPAIGN_STATUSES];

function getStatusFilterLabel(t: Translate, status: StatusFilter): string {
  switch (status) {
    case 'all':
      return t('campaignList.all');
    case 'active':
      return t('campaignList.active');
    case 'finished':
      return t('campaignList.finished');
    case 'visited':
      return t('campaignList.visitedOrReceived');
    default:
      return t(`status.${status}`);
  }
}

interface CampaignFiltersProps {
  status: StatusFilter;
  kind: CampaignKind | null;
  counts: CampaignList['counts'];
  onStatusChange(status: StatusFilter): void;
  onKindChange(kind: CampaignKind | null): void;
}

export function CampaignFilters({
  status,
  kind,
  counts,
  onStatusChange,
  onKindChange,
}: CampaignFiltersProps): ReactElement {
  const { t } = useTranslator();
  const [openSheet, setOpenSheet] = useState<'status' | 'kind' | null>(null);
  const isShortcutSelected = STATUS_SHORTCUTS.some((shortcut) => shortcut === status);

  return (
    <>
      <ChipScroller>
        {STATUS_SHORTCUTS.map((shortcut) => (
          <Chip
            key={shortcut}
            role="radio"
            label={`${getStatusFilterLabel(t, shortcut)} ${formatNumber(counts[shortcut])}`}
            isSelected={shortcut === status}
            onPress={() => onStatusChange(shortcut)}
          />
        ))}
        <Chip
          label={isShortcutSelected ? t('campaignList.status') : getStatusFilterLabel(t, status)}
          trailingIcon="chevron-down"
          isSelected={!isShortcutSelected}
          onPress={() => setOpenSheet('status')}
        />
        <Chip
          label={kind ? t(`kind.${kind}`) : t('campaignList.kind')}
          trailingIcon="chevron-down"
          isSelected={kind !== null}
          onPress={() => setOpenSheet('kind')}
        />
      </ChipScroller>
      {openSheet === 'status' && (
        <OptionSheet
          title={t('campaignList.status')}
          options={STATUS_OPTIONS.map((value) => ({ value, label: getStatusFilterLabel(t, value) }))}
          value={status}
          onChange={onStatusChange}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'kind' && (
        <OptionSheet
          title={t('campaignList.kind')}
          options={[
            { value: null, label: t('campaignList.allKinds') },
            ...CAMPAIGN_KINDS.map((value) => ({ value, label: t(`kind.${value}`) })),
          ]}
          value={kind}
          onChange={onKindChange}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
