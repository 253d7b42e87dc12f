import { TimeoutError } from './timeout';

/** An error whose `message` is written for the app's users. */
export class UserFacingError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'UserFacingError';
  }
}

// The Functions client reports a request that got no response as "internal".
const CONNECTION_ERROR_CODES = [
  'unavailable',
  'deadline-exceeded',
  'auth/network-request-failed',
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
];

const PERMISSION_ERROR_CODES = [
  'forbidden',
  'permission-denied',
  'functions/permission-denied',
  'functions/unauthenticated',
];

/** Returns the `code` of a Firebase or MediaStore error, or an empty string. */
export function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof TimeoutError || CONNECTION_ERROR_CODES.includes(getErrorCode(error));
}

export function isPermissionError(error: unknown): boolean {
  return PERMISSION_ERROR_CODES.includes(getErrorCode(error));
}

/** Returns the sentence that a screen shows for `error`. */
export function getUserMessage(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (isConnectionError(error)) {
    return 'Brewslip can’t reach the server. Check your connection and try again.';
  }
  if (isPermissionError(error)) {
    return 'You don’t have access to this. Ask your office.';
  }
  return 'Something went wrong. Please try again.';
}
