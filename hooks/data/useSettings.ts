import type { SettingsFields } from '@/lib/domain/records';
import { getSettings } from '@/lib/domain/settings';

import { useRecords } from './useRecords';

export function useSettings(): SettingsFields {
  return useRecords(getSettings);
}
