import type { Account, Role } from './records.types';

/** Enough about the signed-in adult to open the app with no network. */
export interface Identity extends Pick<Account, 'id' | 'role' | 'displayName'> {
  email: string;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface Registration extends Credentials {
  role: Role;
  displayName: string;
}

/** What an e-mailed code is for. */
export type CodePurpose = 'signup' | 'recovery';

/** Why an account request failed. Each has its message in `auth.failures`. */
export type AuthFailure =
  | 'wrongCredentials'
  | 'wrongPassword'
  | 'emailTaken'
  | 'emailInvalid'
  | 'emailUnconfirmed'
  | 'weakPassword'
  | 'samePassword'
  | 'wrongCode'
  | 'beingDeleted'
  | 'deletionUnknown'
  | 'tooManyTries'
  | 'unreachable'
  | 'unexpected';
