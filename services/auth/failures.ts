import type { AuthFailure } from '@/types/auth.types';

const FAILURE_BY_CODE: Record<string, AuthFailure> = {
  invalid_credentials: 'wrongCredentials',
  user_already_exists: 'emailTaken',
  email_exists: 'emailTaken',
  email_address_invalid: 'emailInvalid',
  email_not_confirmed: 'emailUnconfirmed',
  weak_password: 'weakPassword',
  same_password: 'samePassword',
  otp_expired: 'wrongCode',
  user_banned: 'beingDeleted',
};

/** A failure that the app worked out itself, where Auth gave no error. */
export class AuthRefusal extends Error {
  constructor(readonly failure: AuthFailure) {
    super(failure);
  }
}

export function failureOf(error: unknown): AuthFailure {
  if (error instanceof AuthRefusal) return error.failure;
  if (typeof error !== 'object' || error === null) return 'unexpected';

  const status = 'status' in error ? error.status : undefined;
  if (status === 0) return 'unreachable';
  if (status === 429) return 'tooManyTries';
  return ('code' in error && FAILURE_BY_CODE[String(error.code)]) || 'unexpected';
}
