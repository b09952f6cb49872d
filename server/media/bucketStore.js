import { randomUUID } from 'node:crypto';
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

/** Finds a wrong bucket now, rather than at a student's first photo. */
export async function checkBucket({ config, media }) {
  if (!config.S3_BUCKET_URL) return;
  const name = `check-${randomUUID()}`;
  try {
    await media.put(name, Buffer.from('ok'));
    await media.remove(name);
  } catch (error) {
    throw new Error(
      `Can’t store photos at S3_BUCKET_URL. Check that the bucket exists, and that S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY and S3_REGION are right. ${error.cause?.code ?? error.message}`
    );
  }
}
