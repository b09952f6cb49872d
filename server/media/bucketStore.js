import { AwsClient } from 'aws4fetch';

const TIMEOUT_MS = 30_000;

/** The store of stores.js, in a bucket of any S3-compatible service. */
export function bucketStore(config) {
  const client = new AwsClient({
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    region: config.S3_REGION,
    service: 's3',
    retries: 2,
  });
  const bucket = config.S3_BUCKET_URL.replace(/\/+$/, '');

  async function call(method, name, body) {
    const response = await client.fetch(`${bucket}/${name}`, {
      method,
      body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    if (response.status === 404 && method !== 'PUT') return null;
    throw new Error(`The bucket answered ${response.status} to a ${method}.`);
  }

  return {
    put: (name, bytes) => call('PUT', name, bytes),
    get: (name) => call('GET', name),
    remove: (name) => call('DELETE', name),
  };
}
