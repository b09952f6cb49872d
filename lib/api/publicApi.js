import { createApi } from './createApi';
import { SERVER_URL } from './serverUrl';

/** For the routes that need no token. */
export const publicApi = createApi({ baseUrl: SERVER_URL });
