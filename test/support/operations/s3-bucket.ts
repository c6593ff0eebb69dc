import { randomBytes } from 'node:crypto';
import { devNull } from 'node:os';

import { createS3Storage } from '@everyroll/backend/integrations/storage/s3-storage';
import { AwsClient } from 'aws4fetch';

import { s3Variables } from '../media/s3-variables';

/** Creates an empty bucket beside the shared one, for tests that concern a whole store. */
export async function createBucket() {
  const url = new URL(`${s3Variables.S3_URL}-${randomBytes(6).toString('hex')}`);
  const credentials = {
    accessKeyId: s3Variables.S3_ACCESS_KEY_ID,
    secretAccessKey: s3Variables.S3_SECRET_ACCESS_KEY,
    region: 'us-east-1',
  };
  const storage = createS3Storage({ ...credentials, bucketUrl: url.href });

  async function sendBucketRequest(method: string) {
    const { ok, status } = await new AwsClient({ ...credentials, service: 's3' }).fetch(url, {
      method,
    });
    if (!ok) throw new Error(`${method} ${url.href} failed with status ${status}`);
  }

  async function deleteAllObjects() {
    for await (const key of storage.listKeys('')) await storage.deleteObjects(key);
  }

  await sendBucketRequest('PUT');
  return {
    serverVariables: { ...s3Variables, S3_URL: url.href },
    /** Defines an rclone remote, and the BUCKET of the documented commands. */
    rcloneVariables: {
      // Debian's rclone 1.60 cannot start with this variable, which a store without TLS does not need.
      AWS_CA_BUNDLE: undefined,
      BUCKET: `store:${url.pathname.slice(1)}`,
      RCLONE_CONFIG: devNull,
      RCLONE_CONFIG_STORE_TYPE: 's3',
      RCLONE_CONFIG_STORE_PROVIDER: 'Other',
      RCLONE_CONFIG_STORE_ENDPOINT: url.origin,
      RCLONE_CONFIG_STORE_ACCESS_KEY_ID: credentials.accessKeyId,
      RCLONE_CONFIG_STORE_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    deleteAllObjects,
    async remove() {
      await deleteAllObjects();
      await sendBucketRequest('DELETE');
    },
  };
}
