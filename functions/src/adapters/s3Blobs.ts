import { AwsClient } from 'aws4fetch';
import type { BlobStore } from '../core/parts';

interface S3Settings {
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const GIVE_UP_AFTER_MS = 12_000;

/** Any server that speaks the S3 protocol. */
export function s3Blobs({ bucketUrl, ...keys }: S3Settings): BlobStore {
  const client = new AwsClient({ ...keys, service: 's3', retries: 2 });

  async function send(path: string, init: RequestInit) {
    const url = `${bucketUrl.replace(/\/$/, '')}/${path}`;
    const response = await client.fetch(url, { ...init, signal: AbortSignal.timeout(GIVE_UP_AFTER_MS) });
    const body = new Uint8Array(await response.arrayBuffer());
    if (response.ok) return body;
    if (response.status === 404 && init.method !== 'PUT') return null;
    throw new Error(`The blob store answered ${init.method} with ${response.status}`);
  }

  return {
    async put(path, bytes, mime) {
      await send(path, { method: 'PUT', body: new Uint8Array(bytes), headers: { 'content-type': mime } });
    },
    get: (path) => send(path, { method: 'GET' }),
    async remove(path) {
      await send(path, { method: 'DELETE' });
    },
  };
}
