import type { Schemas } from '@/lib/api/types';
import { getSeoulDate } from '@/lib/domain/dates';
import type { Entity, EntityRecord, RecordSet } from '@/lib/domain/records';
import { isSettlementOverdue } from '@/lib/domain/settlement/settlements';
import { formatTimestamp, type WireMutation } from '@/lib/sync/wireFormat';

import { HttpError, type RouteRequest } from './router';
import type { InMemoryServer } from './server';
import { assertMatchesSchema } from './validation';

const DEFAULT_PAGE_LIMIT = 100;
const COLLECTION_PATHS = [
  ['campaign', '/campaigns'],
  ['settlement', '/settlements'],
  ['weddingCategory', '/wedding/categories'],
  ['weddingItem', '/wedding/items'],
] as const;

function toResponseBody(records: RecordSet, record: EntityRecord<Entity>, now: number): object {
  const body = { ...record, updatedAt: formatTimestamp(record.updatedAt) };
  if (!('paidDate' in record)) return body;
  const campaign = records.campaign.get(record.campaignId);
  const isOverdue = campaign && isSettlementOverdue(record, campaign, getSeoulDate(now));
  return isOverdue ? { ...body, status: 'overdue' } : body;
}

function addCollectionRoutes(server: InMemoryServer, entity: Entity, path: string): void {
  const { accounts, clock } = server;

  function writeRecord({ token, params }: RouteRequest, mutation: Omit<WireMutation, 'entity' | 'id'>): void {
    const { records } = accounts.authenticate(token);
    const error = records.applyMutations([{ ...mutation, entity, id: String(params.id) }])[0]?.error;
    if (!error) return;
    throw new HttpError(
      error.code === 'invalid_request' ? 400 : 409,
      error.code,
      error.message,
      error.fields,
    );
  }

  function readRecord({ token, params }: RouteRequest, missingError: HttpError) {
    const { records } = accounts.authenticate(token).records.state;
    const record = records[entity].get(String(params.id));
    if (!record) throw missingError;
    return { status: 200, body: toResponseBody(records, record, clock.getTime()) };
  }

  /** A write without `updatedAt` is newer than the stored record. */
  function getWriteTime({ token, params }: RouteRequest): string {
    const record = accounts.authenticate(token).records.state.records[entity].get(String(params.id));
    return formatTimestamp(Math.max(clock.getTime(), (record?.updatedAt ?? 0) + 1));
  }

  server.addRoute(`GET ${path}`, ({ token, query }) => {
    const { records } = accounts.authenticate(token).records.state;
    const limit = Number(query.limit ?? DEFAULT_PAGE_LIMIT);
    const remaining = Array.from<EntityRecord<Entity>>(records[entity].values())
      .filter(({ id }) => id > String(query.cursor ?? ''))
      .sort((left, right) => (left.id < right.id ? -1 : 1));
    const items = remaining.slice(0, limit).map((record) => toResponseBody(records, record, clock.getTime()));
    const nextCursor = remaining.length > limit ? remaining[limit - 1]?.id : null;
    return { status: 200, body: { items, nextCursor } };
  });

  server.addRoute(`GET ${path}/:id`, (request) => readRecord(request, new HttpError(404, 'not_found')));

  server.addRoute<Schemas['RecordMetadata']>(`PUT ${path}/:id`, (request) => {
    const { id, updatedAt = getWriteTime(request), ...fields } = request.body;
    writeRecord(request, { operation: 'upsert', updatedAt, fields });
    return readRecord(request, new HttpError(410, 'deleted'));
  });

  server.addRoute(`DELETE ${path}/:id`, (request) => {
    writeRecord(request, { operation: 'delete', updatedAt: getWriteTime(request) });
    return { status: 204 };
  });
}

export function addRecordRoutes(server: InMemoryServer): void {
  server.addRoute<Schemas['SyncRequest']>('POST /sync', ({ token, body }) => {
    const { records } = server.accounts.authenticate(token);
    assertMatchesSchema('SyncRequest', body);
    const revision = records.parseCursor(body.cursor);
    const results = records.applyMutations(body.mutations);
    return { status: 200, body: { results, ...records.listChanges(revision) } };
  });
  for (const [entity, path] of COLLECTION_PATHS) addCollectionRoutes(server, entity, path);
}
