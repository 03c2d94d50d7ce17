/** An error response from our own API. `message` is written for the learner. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** No complete response arrived: the device is offline, or the server is unreachable or timed out. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** The learner signed out, or in to another account, while the request was in flight. */
export class SessionChangedError extends Error {
  override name = 'SessionChangedError';
  override message = 'The session changed during the request';
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** Returns the text that the learner sees for a failed request. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof NetworkError) return "You're offline. Check your connection and try again.";
  return 'Something went wrong. Please try again.';
}
