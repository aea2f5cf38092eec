import { countDaysBetween, type DateString } from '@/lib/domain/dates';
import type { Edit } from '@/lib/domain/records';
import { getSettings } from '@/lib/domain/settings';
import { planDueDateShift, planWeddingDateUpdate } from '@/lib/domain/wedding/edits';

import { useConfirm } from './useConfirm';
import { useSaveEdits } from './useSaveEdits';
import { useServices } from './useServices';
import { useTranslator } from './useTranslator';

/** Saves or clears the wedding date. When the date moves, it offers to move the open items' due dates too. */
export function useSaveWeddingDate(): (weddingDate: DateString | null) => Promise<void> {
  const services = useServices();
  const { t } = useTranslator();
  const confirm = useConfirm();
  const saveEdits = useSaveEdits();

  async function offerDueDateShift(nextDate: DateString): Promise<Edit[]> {
    const { records } = services.records.getState();
    const previousDate = getSettings(records).weddingDate;
    if (previousDate === null || planDueDateShift(records, previousDate, nextDate).length === 0) return [];
    const dayCount = countDaysBetween(previousDate, nextDate);
    const isAccepted = await confirm({
      title: t('wedding.shiftTitle'),
      message: t(dayCount > 0 ? 'wedding.shiftLater' : 'wedding.shiftEarlier', { count: Math.abs(dayCount) }),
      confirmLabel: t('wedding.shiftConfirm'),
      cancelLabel: t('wedding.shiftDecline'),
    });
    // A sync may have changed the items while the dialog was open.
    return isAccepted ? planDueDateShift(services.records.getState().records, previousDate, nextDate) : [];
  }

  return async (weddingDate) => {
    const { user } = services.session.getState();
    if (!user) return;
    const dateEdit = planWeddingDateUpdate(user.id, weddingDate);
    if (weddingDate === null)
      await saveEdits([dateEdit], { message: t('wedding.dateCleared'), canUndo: true });
    else await saveEdits([dateEdit, ...(await offerDueDateShift(weddingDate))]);
  };
}
