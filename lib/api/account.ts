import type { Language } from '@/lib/domain/records';

import type { ApiClient } from './client';
import type { RequestBody, Schemas } from './types';

export type Account = Schemas['Account'];
export type DataCopy = Schemas['DataCopy'];
export type SummaryLog = Schemas['SummaryLog'];
export type SummaryPreferences = RequestBody<'putSummaryPreferences'>;

export async function getAccount(api: ApiClient): Promise<Account> {
  return (await api.get<Account>('/account')).data;
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.delete('/account');
}

export async function requestPhoneCode(api: ApiClient, phone: string, language: Language): Promise<void> {
  await api.post('/account/phone/code', { phone, language } satisfies RequestBody<'requestPhoneCode'>);
}

export async function verifyPhoneCode(api: ApiClient, phone: string, code: string): Promise<Account> {
  const body: RequestBody<'verifyPhoneCode'> = { phone, code };
  return (await api.post<Account>('/account/phone/verify', body)).data;
}

export async function deletePhone(api: ApiClient): Promise<Account> {
  return (await api.delete<Account>('/account/phone')).data;
}

export async function putSummaryPreferences(
  api: ApiClient,
  preferences: SummaryPreferences,
): Promise<Account> {
  return (await api.put<Account>('/account/summary', preferences)).data;
}

/** Returns today's message, or null when the summary would be skipped. */
export async function getSummaryPreview(api: ApiClient, language: Language): Promise<string | null> {
  const response = await api.get<{ text: string | null }>('/account/summary/preview', {
    params: { language },
  });
  return response.data.text;
}

export async function putPushToken(api: ApiClient, pushToken: RequestBody<'putPushToken'>): Promise<void> {
  await api.put('/account/push-token', pushToken);
}

export async function requestDataCopy(api: ApiClient): Promise<DataCopy> {
  return (await api.post<DataCopy>('/account/data-copy')).data;
}

export async function getDataCopy(api: ApiClient): Promise<DataCopy> {
  return (await api.get<DataCopy>('/account/data-copy')).data;
}
