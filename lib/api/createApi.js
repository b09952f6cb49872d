import axios from 'axios';
import { ApiError } from './ApiError';

const TIMEOUT_MS = 15_000;
const SERVER_TIME = 'x-server-time';

const isOurRefusal = ({ headers, data }) =>
  SERVER_TIME in headers || typeof data?.error === 'string';

function errorFor(response) {
  if (isOurRefusal(response)) {
    return new ApiError(response.status, response.data ?? {});
  }
  // A proxy's size limit is final. Anything else from a stranger is hotel Wi-Fi.
  return response.status === 413
    ? new ApiError(413, {
        error: 'too_large',
        message: 'This is too large to send.',
      })
    : new ApiError(0);
}

/**
 * A client for one token, or none. `send` takes axios' options and resolves to
 * the response; the others resolve to its body. All reject with an ApiError.
 */
export function createApi({ baseUrl, token, clock, onUnauthorized, adapter }) {
  async function send(options) {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const sentAt = clock?.now();
    const response = await axios
      .request({
        baseURL: baseUrl,
        timeout: TIMEOUT_MS,
        validateStatus: null,
        adapter,
        ...options,
        headers: {
          'X-Time-Zone': timeZone,
          ...(token && { Authorization: `Bearer ${token}` }),
          ...options.headers,
        },
      })
      .catch(() => {
        throw new ApiError(0);
      });

    const serverTime = response.headers[SERVER_TIME];
    if (serverTime) clock?.correct(Date.parse(serverTime), sentAt);
    if (serverTime && response.status < 400) return response;

    const error = response.status < 400 ? new ApiError(0) : errorFor(response);
    if (error.status === 401) onUnauthorized?.();
    throw error;
  }

  const bodyOf = async (options) => (await send(options)).data;
  const withBody =
    (method) =>
    (url, data = {}) =>
      bodyOf({ method, url, data });

  return {
    baseUrl,
    send,
    get: (url, options) => bodyOf({ url, ...options }),
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    delete: withBody('DELETE'),
  };
}
