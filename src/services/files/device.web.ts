import { mimeOfName } from '@rehal/domain';
import { del, get, set } from 'idb-keyval';
import type * as Native from './device';

// A `blob:` address dies on reload, so the bytes live in IndexedDB.
const addresses = new Map<string, string>();

export const readBytes: typeof Native.readBytes = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

// Copied into memory, because a picked file becomes unreadable when it changes on disk.
export const readBlob: typeof Native.readBlob = async (uri) => new Blob([await readBytes(uri)]);

export const keepBytes: typeof Native.keepBytes = set;

export const keptUri: typeof Native.keptUri = async (name) => {
  const bytes = await get<Uint8Array<ArrayBuffer>>(name);
  if (!bytes) return null;
  const address = addresses.get(name) ?? URL.createObjectURL(new Blob([bytes], { type: mimeOfName(name) }));
  addresses.set(name, address);
  return address;
};

export const dropKept: typeof Native.dropKept = async (name) => {
  await del(name);
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
};

export const handOver: typeof Native.handOver = async (download, type, bytes) => {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
};
