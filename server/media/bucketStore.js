import { setTimeout } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';

const TIMEOUT_MS = 30_000;
const RETRY_AFTER_MS = [100, 400];
// With every 5xx and 429, these are the answers that S3 says to try again.
const PASSING_CODES = ['RequestTimeout', 'OperationAborted'];

/** The store of stores.js, in a bucket of any S3-compatible service. */
export function bucketStore(config) {
  const client = new AwsClient({
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    region: config.S3_REGION,
    service: 's3',
    // Its own retries leave out dropped connections.
    retries: 0,
  });
  const bucket = config.S3_BUCKET_URL.replace(/\/+$/, '');

  async function callOnce(method, name, body) {
    const response = await client.fetch(`${bucket}/${name}`, {
      method,
      body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;

    const { status } = response;
    const code = bytes.toString().match(/<Code>(\w+)<\/Code>/)?.[1];
    // A missing bucket, or a proxy with no route to it, is a 404 too.
    if (code === 'NoSuchKey' && method !== 'PUT') return null;
    const answer = [status, code].filter(Boolean).join(' ');
    throw Object.assign(
      new Error(`The bucket answered ${answer} to a ${method}.`),
      {
        isFinal:
          status < 500 && status !== 429 && !PASSING_CODES.includes(code),
      }
    );
  }

  // A name always holds the same bytes, so any call can be repeated.
  async function call(...request) {
    for (const pause of RETRY_AFTER_MS) {
      try {
        return await callOnce(...request);
      } catch (error) {
        if (error.isFinal) throw error;
        await setTimeout(pause);
      }
    }
    return callOnce(...request);
  }

  return {
    put: (name, bytes) => call('PUT', name, bytes),
    get: (name) => call('GET', name),
    remove: (name) => call('DELETE', name),
  };
}
