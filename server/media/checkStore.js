import { randomUUID } from 'node:crypto';

const unusable = (config, error) =>
  config.S3_BUCKET_URL
    ? `Can’t store photos at S3_BUCKET_URL. Check that the bucket exists, that S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY and S3_REGION are right, and that the key is allowed s3:PutObject, s3:GetObject, s3:DeleteObject and s3:ListBucket. ${error.cause?.code ?? error.message}`
    : `Can’t store photos in DATA_DIR (${config.DATA_DIR}): ${error.message}`;

/** Finds a wrong bucket or folder now, rather than at a student's first photo. */
export async function checkMediaStore({ config, media }) {
  const name = `check-${randomUUID()}`;
  try {
    // Empty, so that a server with a full disk still starts and can be read.
    await media.put(name, Buffer.alloc(0));
    await media.remove(name);
    // Without s3:ListBucket, AWS answers 403 for a key that isn't there.
    await media.get(name);
  } catch (cause) {
    throw new Error(unusable(config, cause), { cause });
  }
}
