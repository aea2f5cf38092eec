import type { Edit, Entity, FieldsByEntity } from '@/lib/domain/records';

export function buildUpsert<E extends Entity>(
  entity: E,
  id: string,
  fields: Partial<FieldsByEntity[E]>,
): Edit {
  return { entity, id, operation: 'upsert', fields } as Edit;
}

export function buildDelete(entity: Entity, id: string): Edit {
  return { entity, id, operation: 'delete' };
}
