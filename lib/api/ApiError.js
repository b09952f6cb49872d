const UNREACHABLE =
  'Can’t reach the server. Check your connection and try again.';

/** A failed call, with a message fit to show. Status 0 means no answer from us. */
export class ApiError extends Error {
  constructor(status, body = { error: 'unreachable', message: UNREACHABLE }) {
    super(body.message ?? 'The server refused this.');
    this.status = status;
    this.code = body.error;
    this.body = body;
  }

  /** Whether the same call may well succeed later. */
  get isPassing() {
    return [0, 408, 429].includes(this.status) || this.status >= 500;
  }
}
