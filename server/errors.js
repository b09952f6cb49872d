/** A refusal whose message is fit to show to the user. */
export class Refusal extends Error {
  constructor(statusCode, error, message, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.body = { error, message, ...details };
  }
}

export const invalid = (message) => new Refusal(400, 'invalid', message);
export const unauthorized = (message) =>
  new Refusal(401, 'unauthorized', message);
export const forbidden = (message = 'You don’t have access to this.') =>
  new Refusal(403, 'forbidden', message);
export const notFound = (what) =>
  new Refusal(404, 'not_found', `This ${what} doesn’t exist, or was deleted.`);
export const alreadySent = (what) =>
  new Refusal(409, 'duplicate', `This ${what} has already been saved.`);
export const tooLarge = (message) => new Refusal(413, 'too_large', message);
export const notPossible = (message, error = 'not_possible') =>
  new Refusal(422, error, message);

const CODE_BY_STATUS = { 404: 'not_found', 413: 'too_large', 429: 'throttled' };

// As the file system, SQLite and PostgreSQL each say it.
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

function describeIssue({ instancePath, message }) {
  const field = instancePath.slice(1).replaceAll('/', '.');
  // Our schemas speak in sentences. Zod's own wording needs the field's name.
  return message.endsWith('.') || !field ? message : `${field}: ${message}`;
}

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalid(describeIssue(error.validation[0]));
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CODE_BY_STATUS[error.statusCode] ?? 'invalid';
    return new Refusal(error.statusCode, code, error.message);
  }
  return null;
}

export function replyWithError(error, request, reply) {
  const refusal = asRefusal(error);
  if (refusal?.body.retryAfter)
    reply.header('retry-after', refusal.body.retryAfter);
  if (refusal) return reply.code(refusal.statusCode).send(refusal.body);

  // Database errors can quote a row, so only these fields are logged.
  const { name, code, stack } = error;
  request.log.error({ failure: { name, code, stack } }, 'request failed');
  if (DISK_FULL_CODES.includes(code)) {
    return reply.code(507).send({
      error: 'storage_full',
      message:
        'The server’s disk is full. Ask whoever runs it to free some space.',
    });
  }
  return reply.code(500).send({
    error: 'server_error',
    message: 'The server ran into a problem. Try again in a moment.',
  });
}
