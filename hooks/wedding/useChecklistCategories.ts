import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRecords } from '@/hooks/data/useRecords';
import { useServices } from '@/hooks/data/useServices';
import { listChecklistCategories, type ChecklistCategory } from '@/lib/domain/wedding/checklist';

export function useChecklistCategories(): ChecklistCategory[] {
  const records = useRecords();
  const tombstones = useStore(useServices().records, (state) => state.tombstones.weddingCategory);
  return useMemo(() => listChecklistCategories(records, (id) => tombstones.has(id)), [records, tombstones]);
}
