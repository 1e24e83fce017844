/** Why something outside the app failed. */
export type FailureCause =
  | 'network'
  | 'timeout'
  | 'rejected'
  | 'server'
  | 'unreadable'
  | 'incomplete'
  | 'too-large'
  | 'not-connected'
  | 'storage';

/** Failures are returned, not thrown, so that callers must handle them. */
export type Result<T> =
  { ok: true; value: T } | { ok: false; cause: FailureCause };

export const success = <T>(value: T): Result<T> => ({ ok: true, value });

export const failure = (cause: FailureCause): Result<never> => ({
  ok: false,
  cause,
});
