import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useSaveSettings } from '@/hooks/data/useSaveSettings';
import { useServices } from '@/hooks/data/useServices';
import { useSettings } from '@/hooks/data/useSettings';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { countDaysBetween, type DateString } from '@/lib/domain/dates';
import { planDueDateShift } from '@/lib/domain/wedding/edits';

/** Saves or clears the wedding date. When the date moves, it offers to move the open items' due dates too. */
export function useSaveWeddingDate(): (weddingDate: DateString | null) => Promise<void> {
  const services = useServices();
  const { t } = useTranslator();
  const { weddingDate: currentDate } = useSettings();
  const confirm = useConfirm();
  const saveEdits = useSaveEdits();
  const saveSettings = useSaveSettings();

  async function offerDueDateShift(previousDate: DateString, nextDate: DateString): Promise<void> {
    // Planned again after the answer, because a sync can change the items while the dialog is open.
    const planShift = () => planDueDateShift(services.records.getState().records, previousDate, nextDate);
    if (planShift().length === 0) return;
    const dayCount = countDaysBetween(previousDate, nextDate);
    const isAccepted = await confirm({
      title: t('wedding.shiftTitle'),
      message: t(dayCount > 0 ? 'wedding.shiftLater' : 'wedding.shiftEarlier', { count: Math.abs(dayCount) }),
      confirmLabel: t('wedding.shiftConfirm'),
      cancelLabel: t('wedding.shiftDecline'),
    });
    if (isAccepted) await saveEdits(planShift());
  }

  return async (weddingDate) => {
    const isSaved = await saveSettings({ weddingDate });
    if (isSaved && currentDate !== null && weddingDate !== null)
      await offerDueDateShift(currentDate, weddingDate);
  };
}
