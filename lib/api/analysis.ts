import type { ApiClient } from './client';
import type { Schemas } from './types';

export async function analyseText(
  api: ApiClient,
  text: string,
  signal: AbortSignal,
): Promise<Schemas['Analysis']> {
  return (await api.post<Schemas['Analysis']>('/ai/analyse', { text }, { signal })).data;
}
