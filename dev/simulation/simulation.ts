import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { createDevSession, createRealServerDependencies, syncOnce } from '@/dev/testing/realServer';
import type { Schemas } from '@/lib/api/types';
import { readCursor } from '@/lib/db/queries';
import { DAY_MS } from '@/lib/domain/dates';
import { EditRejectedError } from '@/lib/domain/reducer/applyEdits';
import type { WireMutation } from '@/lib/sync/wireFormat';

import { ActionGenerator } from './actionGenerator';
import { IntentLog } from './intentLog';
import { Random } from './random';
import { SimulatedDevice } from './simulatedDevice';

const DEVICE_COUNT = 3;
const STEP_COUNT = 120;
const MIN_CLOCK_OFFSET_MS = 600_000;

const sendHttpRequest = axios.getAdapter('http');

/** Changes a mutation on its way to the server. */
export type RewriteMutation = (mutation: WireMutation, device: SimulatedDevice) => WireMutation;

/** Keeps the millisecond increments of earlier edits from reaching into the time of later ones. */
async function waitUntilAfter(time: number): Promise<void> {
  // A server that does not clamp returns times up to a day ahead, which the checks report.
  while (Date.now() <= time && time - Date.now() < 1000) await sleep(1);
}

/** One user's three devices, making random edits and syncing over an unreliable connection. */
export class Simulation {
  readonly log = new IntentLog();
  readonly devices: SimulatedDevice[] = [];
  readonly email = `${randomUUID()}@example.com`;
  private readonly random: Random;
  private generator!: ActionGenerator;
  private hasFaults = false;
  private readonly sentRequests: InternalAxiosRequestConfig[] = [];

  constructor(
    private readonly baseUrl: string,
    seed: number,
    private readonly rewriteMutation: RewriteMutation = (mutation) => mutation,
  ) {
    this.random = new Random(seed);
  }

  /** Runs the random steps, then lets every device sync without faults. */
  async run(): Promise<void> {
    const { user } = await createDevSession(this.baseUrl, this.email);
    this.generator = new ActionGenerator(this.random, user.id);
    while (this.devices.length < DEVICE_COUNT) await this.addDevice();

    this.hasFaults = true;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await this.runStep(this.pickDevice());

    this.hasFaults = false;
    for (const device of this.devices) device.scheduleCrash(Infinity);
    // The first round finds revoked sessions, the second delivers their queues, the third pulls the result.
    for (const device of [...this.devices, ...this.devices, ...this.devices]) await this.syncDevice(device);
  }

  stop(): void {
    for (const device of this.devices) device.services.stop();
  }

  private pickDevice(): SimulatedDevice {
    return this.random.pickValue(this.devices) as SimulatedDevice;
  }

  private async addDevice(): Promise<void> {
    const sign = this.random.pickValue([-1, 0, 0, 1]) ?? 0;
    const clockOffsetMs =
      sign * (MIN_CLOCK_OFFSET_MS + this.random.nextInteger(DAY_MS - MIN_CLOCK_OFFSET_MS));
    const standIns = await createRealServerDependencies(this.baseUrl);
    const device: SimulatedDevice = new SimulatedDevice(
      this.devices.length,
      clockOffsetMs,
      standIns,
      (config) => this.transmitRequest(device, config),
    );
    this.devices.push(device);
    await device.launchApp();
    await this.syncDevice(device);
  }

  private async runStep(device: SimulatedDevice): Promise<void> {
    const roll = this.random.nextInteger(100);
    if (roll < 55) await this.makeEdit(device);
    else if (roll < 85) await this.syncDevice(device);
    else if (roll < 92) device.scheduleCrash(this.random.nextInteger(5));
    else if (roll < 94) await device.launchApp();
    else if (roll < 96) await this.revokeSession(device);
    else await this.repeatEarlierRequest();
    if (device.hasCrashed) await device.launchApp();
  }

  private async makeEdit(device: SimulatedDevice): Promise<void> {
    if (device.services.session.getState().status !== 'signedIn') return;
    const { records, saveEdits } = device.services.records.getState();
    const edits = this.generator.generateAction(records);
    const idCount = device.createdIds.length;
    try {
      await saveEdits(edits);
    } catch (error) {
      // The user was told that nothing was saved.
      if (device.hasCrashed || error instanceof EditRejectedError) return;
      throw error;
    }
    edits.forEach((edit, editIndex) => {
      const { index: deviceIndex, clockOffsetMs } = device;
      const mutationId = String(device.createdIds[idCount + editIndex]);
      this.log.recordIntent(
        { edit, mutationId, deviceIndex, clockOffsetMs },
        readCursor(device.standIns.database),
      );
    });
    await waitUntilAfter(Date.now() + 1);
  }

  private async syncDevice(device: SimulatedDevice): Promise<void> {
    const { status, startSession } = device.services.session.getState();
    try {
      if (status !== 'signedIn') await startSession(await createDevSession(this.baseUrl, this.email));
    } catch (error) {
      if (!device.hasCrashed) throw error;
    }
    await syncOnce(device.services, device.standIns.network);
  }

  private async revokeSession(device: SimulatedDevice): Promise<void> {
    const headers = { Authorization: `Bearer ${device.services.session.getState().token}` };
    await axios.post(`${this.baseUrl}/auth/sign-out`, undefined, { headers, validateStatus: null });
  }

  /** A duplicate that a proxy or the network delivers late. */
  private async repeatEarlierRequest(): Promise<void> {
    const config = this.random.pickValue(this.sentRequests);
    if (!config) return;
    const response = await sendHttpRequest({ ...config, validateStatus: null });
    if (response.status === 200) await this.observeResponse(response, []);
  }

  private async transmitRequest(
    device: SimulatedDevice,
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const hasFault = (percentage: number) => this.hasFaults && this.random.nextBoolean(percentage);
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (hasFault(8)) throw networkError;

    const request: Schemas['SyncRequest'] = JSON.parse(config.data);
    const mutations = request.mutations.map((mutation) => this.rewriteMutation(mutation, device));
    // Without the signal, the log always learns what the server has received.
    const sentConfig = { ...config, signal: undefined, data: JSON.stringify({ ...request, mutations }) };
    const response = await sendHttpRequest(sentConfig);
    if (mutations.length > 0) this.sentRequests.push(sentConfig);
    await this.observeResponse(response, request.mutations);

    if (hasFault(20)) await this.makeEdit(device);
    if (hasFault(15)) throw networkError;
    return response;
  }

  private async observeResponse(response: AxiosResponse<string>, mutations: WireMutation[]): Promise<void> {
    const { cursor, changes }: Schemas['SyncResponse'] = JSON.parse(response.data);
    this.log.recordDelivery(
      mutations.map(({ mutationId }) => mutationId),
      cursor,
    );
    await waitUntilAfter(Math.max(Date.now(), ...changes.map(({ updatedAt }) => Date.parse(updatedAt))));
  }
}
