import { useExportCleanup } from '@/hooks/useExportCleanup';
import { useRejectionNotice } from '@/hooks/useRejectionNotice';
import { useReminders } from '@/hooks/useReminders';
import { useShareNavigation } from '@/hooks/useShareNavigation';
import { useWidgetUpdates } from '@/hooks/useWidgetUpdates';

/** Hosts the hooks that run without a screen, signed in or not. It is a leaf, so they re-render nothing else. */
export function BackgroundTasks(): null {
  useRejectionNotice();
  useReminders();
  useShareNavigation();
  useWidgetUpdates();
  useExportCleanup();
  return null;
}
