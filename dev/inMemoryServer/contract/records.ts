import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@/lib/api/client';
import { DEFAULT_FIELDS } from '@/lib/domain/defaults';
import { getAutomaticSettlementId } from '@/lib/domain/recordIds';

import { signInAsNewUser, type ConnectToServer } from './client';

export function describeRecordsContract(connect: ConnectToServer): void {
  describe('REST', () => {
    const id = randomUUID();
    const path = `/campaigns/${id}`;
    let api: ApiClient;

    beforeEach(async () => {
      ({ api } = await signInAsNewUser(connect));
    });

    test('omitted fields take their defaults on creation', async () => {
      const updatedAt = '2020-01-01T00:00:00.000Z';
      const { data } = await api.put(path, { title: '카페', updatedAt });
      expect(data).toEqual({
        ...DEFAULT_FIELDS.campaign,
        id,
        title: '카페',
        createdAt: updatedAt,
        updatedAt,
      });
    });

    test('a later write keeps the fields that it omits', async () => {
      await api.put(path, { title: '카페', fee: 1 });
      await api.put(path, { fee: 2 });
      expect((await api.get(path)).data).toMatchObject({ title: '카페', fee: 2 });
    });

    test('an invalid field gets a 400 that names it', async () => {
      await expect(api.put(path, { title: '카페', fee: -1 })).rejects.toMatchObject({
        status: 400,
        fields: { fee: expect.any(String) },
      });
    });

    test('a list is paged in id order', async () => {
      const ids = [randomUUID(), randomUUID(), randomUUID()].sort();
      for (const listedId of ids) await api.put(`/wedding/categories/${listedId}`, { name: '신혼여행' });
      const first = (await api.get('/wedding/categories', { params: { limit: 2 } })).data;
      const second = (await api.get('/wedding/categories', { params: { cursor: first.nextCursor } })).data;
      expect(first.items).toMatchObject([{ id: ids[0] }, { id: ids[1] }]);
      expect(second).toMatchObject({ items: [{ id: ids[2] }], nextCursor: null });
    });

    test('a deleted id cannot be written again', async () => {
      await api.put(path, { title: '카페' });
      await api.delete(path);
      await expect(api.put(path, { title: '카페' })).rejects.toMatchObject({ status: 410, code: 'deleted' });
    });

    test('a record without a live parent gets a 409', async () => {
      const write = api.put(`/wedding/items/${id}`, { title: '투어', categoryId: randomUUID() });
      await expect(write).rejects.toMatchObject({ status: 409, code: 'missing_parent' });
    });

    test('the automatic settlement cannot be deleted', async () => {
      await api.put(path, { title: '카페', status: 'published' });
      await expect(api.delete(`/settlements/${getAutomaticSettlementId(id)}`)).rejects.toMatchObject({
        status: 409,
        code: 'not_deletable',
      });
    });

    test('a settlement past its expected date is listed as overdue', async () => {
      await api.put(path, { title: '카페', status: 'published', fee: 1, expectedPaymentDate: '2020-01-01' });
      expect((await api.get('/settlements')).data.items).toMatchObject([{ amount: 1, status: 'overdue' }]);
    });

    test("another user's record is not found", async () => {
      await api.put(path, { title: '카페' });
      const otherUser = await signInAsNewUser(connect);
      await expect(otherUser.api.get(path)).rejects.toMatchObject({ status: 404 });
    });
  });
}
