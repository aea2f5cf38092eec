import type { SettingsFields } from '@/lib/domain/records';

import { useSaveEdits } from './useSaveEdits';
import { useSession } from './useSession';

export function useSaveSettings(): (fields: Partial<SettingsFields>) => Promise<boolean> {
  const saveEdits = useSaveEdits();
  const userId = useSession((session) => session.user?.id);
  return async (fields) =>
    userId !== undefined && saveEdits([{ entity: 'settings', id: userId, operation: 'upsert', fields }]);
}
