import type { MessageKey, Translate } from '@/lib/i18n/translator';

import { SHEET_KEYS, type ExportRows, type SheetKey } from './selectRows';
import { buildCampaignSheet } from './sheets/campaignSheet';
import type { SheetContext } from './sheets/defineSheet';
import { buildProgressSheet } from './sheets/progressSheet';
import { buildSettlementSheet } from './sheets/settlementSheet';
import type { Sheet } from './xlsx/sheet';

/** Caches by key, because a lookup per cell would dominate the export. Sheet labels have no parameters. */
function memoizeTranslate(t: Translate): Translate {
  const labels = new Map<MessageKey, string>();
  return (key) => {
    let label = labels.get(key);
    if (label === undefined) {
      label = t(key);
      labels.set(key, label);
    }
    return label;
  };
}

/** Returns the sheets named by `sheetKeys`, in the order of `SHEET_KEYS`. */
export function buildSheets(
  rows: ExportRows,
  sheetKeys: readonly SheetKey[],
  context: SheetContext,
): Sheet[] {
  const memoizedContext = { ...context, t: memoizeTranslate(context.t) };
  const sheets = {
    campaigns: buildCampaignSheet(rows.campaigns, memoizedContext),
    progress: buildProgressSheet(rows.progress, memoizedContext),
    settlements: buildSettlementSheet(rows.settlements, memoizedContext),
  };
  return SHEET_KEYS.filter((key) => sheetKeys.includes(key)).map((key) => sheets[key]);
}
