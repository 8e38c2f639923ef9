import { randomBytes, randomUUID } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import { expect, test } from 'vitest';
import { s3Blobs } from './s3Blobs';

test('files go to a real S3 server and come back', { timeout: 180_000 }, async ({ skip }) => {
  const address = process.env.TEST_S3_URL ?? skip('set TEST_S3_URL to http://key:secret@host:port');
  const { origin, username: accessKeyId, password: secretAccessKey } = new URL(address);
  const settings = { bucketUrl: `${origin}/${randomUUID()}`, region: 'us-east-1', accessKeyId, secretAccessKey };
  const bucket = await new AwsClient({ ...settings, service: 's3' }).fetch(settings.bucketUrl, { method: 'PUT' });
  expect(bucket.status).toBe(200);

  const blobs = s3Blobs(settings);
  const path = 'payment_proofs/a/b/c.jpg';
  const bytes = randomBytes(300_000);
  // A server that has just started takes a while over its first write.
  await expect
    .poll(() => blobs.put(path, bytes, 'image/jpeg').then(() => 'stored'), { timeout: 120_000, interval: 1000 })
    .toBe('stored');
  expect(bytes.equals((await blobs.get(path)) ?? Buffer.alloc(0))).toBe(true);
  await expect(s3Blobs({ ...settings, secretAccessKey: 'wrong' }).get(path)).rejects.toThrow('403');

  await blobs.remove(path);
  await blobs.remove(path);
  expect(await blobs.get(path)).toBeNull();
});
