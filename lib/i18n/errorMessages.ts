import { ApiError } from '@/lib/api/apiError';
import { SocialAuthorizationError } from '@/lib/api/socialSignIn';

import type { MessageKey } from './translator';

const REJECTION_MESSAGE_KEYS: Record<string, MessageKey> = {
  record_deleted: 'sync.recordDeleted',
  missing_parent: 'sync.recordDeleted',
  not_deletable: 'sync.notDeletable',
  category_not_empty: 'sync.categoryNotEmpty',
  record_limit: 'sync.recordLimit',
};

const REQUEST_MESSAGE_KEYS: Record<string, MessageKey> = {
  invalid_code: 'signIn.invalidCode',
  expired_code: 'signIn.expiredCode',
  too_many_attempts: 'signIn.tooManyAttempts',
  message_not_sent: 'summary.messageNotSent',
  messaging_unavailable: 'summary.unavailable',
  invalid_phone: 'form.phoneNotMobile',
  email_not_verified: 'social.emailNotVerified',
  invalid_grant: 'social.failed',
  invalid_identity_token: 'social.failed',
  invalid_nonce: 'social.failed',
  provider_unavailable: 'social.unavailable',
  unknown_provider: 'social.unavailable',
  rate_limited: 'signIn.rateLimited',
  too_many_requests_today: 'signIn.dailyLimitReached',
};

/** Returns why an edit was rejected, by the phone or by the server. */
export function getRejectionMessageKey(code: string): MessageKey {
  return REJECTION_MESSAGE_KEYS[code] ?? 'sync.invalidValue';
}

/** Returns the message for a failed API call. */
export function getRequestErrorKey(error: unknown): MessageKey {
  if (error instanceof SocialAuthorizationError) return 'social.failed';
  if (!(error instanceof ApiError)) return 'common.saveFailed';
  return REQUEST_MESSAGE_KEYS[error.code ?? ''] ?? 'common.requestFailed';
}
