import { useShareNavigation } from '@/hooks/aiImport/useShareNavigation';
import { useRejectionNotice } from '@/hooks/data/useRejectionNotice';
import { useExportCleanup } from '@/hooks/export/useExportCleanup';
import { useReminders } from '@/hooks/reminders/useReminders';
import { useWidgetUpdates } from '@/hooks/widget/useWidgetUpdates';

/** Hosts the hooks that run without a screen, signed in or not. It is a leaf, so they re-render nothing else. */
export function BackgroundTasks(): null {
  useRejectionNotice();
  useReminders();
  useShareNavigation();
  useWidgetUpdates();
  useExportCleanup();
  return null;
}
