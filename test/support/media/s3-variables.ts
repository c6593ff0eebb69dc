const { TEST_S3_URL, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } = process.env;

/** Tests that need an S3-compatible store use `skipIf(!hasS3Store)`. */
export const hasS3Store = Boolean(TEST_S3_URL);

/** The server's settings for an existing bucket, which all tests share. */
export const s3Variables = {
  S3_URL: TEST_S3_URL ?? '',
  S3_ACCESS_KEY_ID: TEST_S3_ACCESS_KEY_ID ?? '',
  S3_SECRET_ACCESS_KEY: TEST_S3_SECRET_ACCESS_KEY ?? '',
};
