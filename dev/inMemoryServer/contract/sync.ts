import { randomUUID } from 'node:crypto';

import { revokeSession } from '@/lib/api/auth';
import { postSync } from '@/lib/api/sync';
import type { Session } from '@/lib/api/types';
import type { Socket } from '@/lib/dependencies';
import { DEFAULT_FIELDS } from '@/lib/domain/defaults';
import type { WireMutation } from '@/lib/sync/wireFormat';

import { signInAsNewUser, type Connection, type ConnectToServer } from './client';

const id = randomUUID();
const updatedAt = '2020-01-01T00:00:00.000Z';

function buildMutation(fields: Record<string, unknown>, overrides: Partial<WireMutation> = {}): WireMutation {
  return { entity: 'campaign', id, operation: 'upsert', updatedAt, fields, ...overrides };
}

function buildCreations(count: number): WireMutation[] {
  return Array.from({ length: count }, () => buildMutation({ title: '카페' }, { id: randomUUID() }));
}

function waitForMessage(socket: Socket): Promise<unknown> {
  return new Promise((resolve) =>
    socket.addEventListener('message', ({ data }) => resolve(JSON.parse(String(data)))),
  );
}

export function describeSyncContract(connect: ConnectToServer): void {
  let client: Connection & Session;
  const sendMutations = (mutations: WireMutation[], cursor: string | null = null) =>
    postSync(client.api, { cursor, mutations });

  describe('/sync', () => {
    beforeEach(async () => {
      client = await signInAsNewUser(connect);
    });

    test('a change holds the whole record and the timestamps of the written fields', async () => {
      const { changes } = await sendMutations([buildMutation({ title: '카페' })]);
      const fields = { ...DEFAULT_FIELDS.campaign, title: '카페', createdAt: updatedAt };
      expect(changes).toEqual([
        { entity: 'campaign', id, updatedAt, deleted: false, fields, fieldUpdatedAt: { title: updatedAt } },
      ]);
    });

    test('a tombstone has no content', async () => {
      const { changes } = await sendMutations([
        buildMutation({ title: '카페' }),
        buildMutation({}, { operation: 'delete' }),
      ]);
      expect(changes).toEqual([
        { entity: 'campaign', id, updatedAt, deleted: true, fields: {}, fieldUpdatedAt: {} },
      ]);
    });

    test('a cursor returns only later changes', async () => {
      const { cursor } = await sendMutations(buildCreations(1));
      expect((await sendMutations([buildMutation({ title: '카페' })], cursor)).changes).toMatchObject([
        { id },
      ]);
    });

    test('a page holds 1,000 changes', async () => {
      for (const count of [500, 500, 1]) await sendMutations(buildCreations(count));
      const first = await sendMutations([]);
      const second = await sendMutations([], first.cursor);
      expect([first, second].map((page) => [page.changes.length, page.hasMore])).toEqual([
        [1000, true],
        [1, false],
      ]);
    });

    test('a request of 501 mutations gets a 400', async () => {
      await expect(sendMutations(buildCreations(501))).rejects.toMatchObject({ status: 400 });
    });

    test('an unknown cursor gets a 409 and applies nothing', async () => {
      await expect(sendMutations(buildCreations(1), 'unknown')).rejects.toMatchObject({
        status: 409,
        code: 'unknown_cursor',
      });
      expect((await sendMutations([])).changes).toEqual([]);
    });

    test('a repeated mutationId only returns its first result', async () => {
      const mutationId = randomUUID();
      const { cursor } = await sendMutations([buildMutation({ title: '카페' }, { mutationId })]);
      const repeated = await sendMutations([buildMutation({ fee: -1 }, { mutationId })], cursor);
      expect(repeated).toMatchObject({ results: [{ status: 'applied' }], changes: [] });
    });

    test("a timestamp in the future is clamped to the server's time", async () => {
      const mutation = buildMutation({ title: '카페' }, { updatedAt: '2999-01-01T00:00:00.000Z' });
      const { changes } = await sendMutations([mutation]);
      expect(Date.parse(String(changes[0]?.updatedAt))).toBeLessThanOrEqual(Date.now());
    });

    test('an instant is stored in UTC with milliseconds', async () => {
      const { changes } = await sendMutations([
        buildMutation({ title: '카페', visitAt: '2027-06-15T14:00:00+09:00' }),
      ]);
      expect(changes[0]?.fields.visitAt).toBe('2027-06-15T05:00:00.000Z');
    });

    test('lengths count code points', async () => {
      const { results } = await sendMutations([buildMutation({ title: '🍰'.repeat(100) })]);
      expect(results).toEqual([{ status: 'applied' }]);
    });

    test.each([
      ['title', '가'.repeat(101)],
      ['title', ' '],
      ['notes', 'a\0b'],
      ['fee', 0.5],
      ['deadline', '2027-02-30'],
      ['deadline', '0000-01-01'],
      ['postUrl', 'javascript:alert(1)'],
      ['color', 'red'],
    ])('an invalid %s is rejected alone (%#)', async (name, value) => {
      const { results } = await sendMutations([
        buildMutation({ title: '카페', [name]: value }),
        ...buildCreations(1),
      ]);
      expect(results).toMatchObject([
        { status: 'rejected', error: { code: 'invalid_request', fields: { [name]: expect.any(String) } } },
        { status: 'applied' },
      ]);
    });

    test('the id of settings must be the user id', async () => {
      const { results } = await sendMutations([
        buildMutation({ language: 'en' }, { entity: 'settings' }),
        buildMutation({ language: 'en' }, { entity: 'settings', id: client.user.id }),
      ]);
      expect(results.map(({ status }) => status)).toEqual(['rejected', 'applied']);
    });
  });

  describe('/live', () => {
    let socket: Socket;

    beforeEach(async () => {
      client = await signInAsNewUser(connect);
      socket = client.openLiveSocket();
      socket.addEventListener('open', () => socket.send(JSON.stringify({ token: client.token })));
      await waitForMessage(socket);
    });

    afterEach(() => socket.close());

    test('a change sends the new cursor', async () => {
      const message = waitForMessage(socket);
      const { cursor } = await sendMutations(buildCreations(1));
      expect(await message).toEqual({ cursor });
    });

    test('sign-out closes the socket with 4401', async () => {
      const closeCode = new Promise((resolve) =>
        socket.addEventListener('close', ({ code }) => resolve(code)),
      );
      await revokeSession(client.api);
      expect(await closeCode).toBe(4401);
    });
  });
}
