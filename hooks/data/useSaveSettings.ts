import type { SettingsFields } from '@/lib/domain/records';

import { useRecords } from './useRecords';
import { useSaveEdits } from './useSaveEdits';
import { useSession } from './useSession';

export function useSaveSettings(): (fields: Partial<SettingsFields>) => Promise<boolean> {
  const saveEdits = useSaveEdits();
  const userId = useSession((session) => session.user?.id);
  // Settings inherited from a lost account keep that account's id until the first sync.
  const id = useRecords((records) => [...records.settings.keys()][0]) ?? userId;
  return async (fields) =>
    id !== undefined && saveEdits([{ entity: 'settings', id, operation: 'upsert', fields }]);
}
