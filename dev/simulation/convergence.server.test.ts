import { getDevServerUrl } from '@/dev/testing/realServer';
import { getFields } from '@/lib/domain/reducer/recordState';

import { findViolations } from './findViolations';
import type { RewriteMutation } from './simulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
/** A removed rule shows only in seeds with the conflict that it decides, so the search may need several. */
const MAX_SEARCHED_SEED_COUNT = 100;
const SEARCH_TIMEOUT_MS = 300_000;

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'three devices converge on what their users intended (seed %i)',
  async (seed) => {
    expect(await findViolations(getDevServerUrl(), seed)).toEqual([]);
  },
);

/** Each rewrite makes the server behave as if the named rule did not exist. */
const RULE_REMOVALS: [string, RewriteMutation][] = [
  ['the newest edit wins', (mutation) => ({ ...mutation, updatedAt: '2999-01-01T00:00:00.000Z' })],
  ['a repeated mutation is ignored', (mutation) => ({ ...mutation, mutationId: undefined })],
  [
    'fields merge separately',
    (mutation, { services }) => {
      const record = services.records.getState().records[mutation.entity].get(mutation.id);
      return record && mutation.fields ? { ...mutation, fields: getFields(record) } : mutation;
    },
  ],
];

test.each(RULE_REMOVALS)(
  'the simulation finds a lost edit without the rule that %s',
  async (_, rewrite) => {
    let lostEdit: string | undefined;
    for (let seed = 1; seed <= MAX_SEARCHED_SEED_COUNT && !lostEdit; seed += 1) {
      const violations = await findViolations(getDevServerUrl(), seed, rewrite);
      lostEdit = violations.find((violation) => violation.startsWith('Lost edit'));
    }
    expect(lostEdit).toBeDefined();
  },
  SEARCH_TIMEOUT_MS,
);
