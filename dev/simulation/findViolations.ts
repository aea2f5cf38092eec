import { isDeepStrictEqual } from 'node:util';

import { pullServerState } from '@/dev/testing/realServer';
import { readRecordState } from '@/lib/db/queries';
import type { RecordState } from '@/lib/domain/reducer/recordState';

import { checkIntents } from './checkIntents';
import { checkInvariants } from './checkInvariants';
import type { SimulatedDevice } from './simulatedDevice';
import { Simulation, type RewriteMutation } from './simulation';

function checkConvergence(
  { index, services, standIns }: SimulatedDevice,
  serverState: RecordState,
): string[] {
  const isConverged =
    services.sync.getState().pendingCount === 0 &&
    isDeepStrictEqual(services.records.getState().records, serverState.records) &&
    isDeepStrictEqual(readRecordState(standIns.database), serverState);
  return isConverged ? [] : [`Divergence: device ${index} differs from the server`];
}

/** Runs the simulation of `seed` and returns everything that went wrong. */
export async function findViolations(
  baseUrl: string,
  seed: number,
  rewrite?: RewriteMutation,
): Promise<string[]> {
  const simulation = new Simulation(baseUrl, seed, rewrite);
  try {
    await simulation.run();
  } finally {
    simulation.stop();
  }
  const { devices, log, email } = simulation;
  const state = await pullServerState(baseUrl, email);
  const rejections = devices.flatMap(({ services }) => services.sync.getState().rejections);
  const reportedMutationIds = new Set(rejections.map(({ mutationId }) => mutationId));
  return [
    ...devices.flatMap((device) => checkConvergence(device, state)),
    ...checkInvariants(state.records),
    ...checkIntents({ intents: log.intents, state, reportedMutationIds }),
  ];
}
