import { createHash } from 'node:crypto';
import {
  checkFile,
  mimeOfName,
  parseMediaPath,
  Problem,
  type CollectionName,
  type IssuedDocument,
} from '@rehal/domain';
import { fileTypeFromBuffer } from 'file-type';
import { allowIf, type CallerToken } from '../core/caller';
import { openCallerContext, openContext } from '../core/context';
import { need, read } from '../core/database';
import type { ServerParts } from '../core/parts';
import type { MediaPolicy } from '../core/topic';
import { renderPdf } from '../print/pdf';
import { documentLayouts, mediaPolicies } from '../topics';
import { checkLink, signLink, type SignedLink } from './links';
import { removeUnreferencedFile } from './removal';
import { storedFileRef } from './uploads';

type Token = CallerToken | undefined;

async function locate(parts: ServerParts, token: Token, path: string) {
  const context = await openCallerContext(parts, token);
  const address = parseMediaPath(path);
  const policy = address && (mediaPolicies as Record<string, MediaPolicy<unknown>>)[address.collection];
  if (!address || !policy) throw new Problem('invalid', {}, 'path');
  return {
    context,
    address,
    policy,
    isUploader: address.uploader === context.caller.id,
    recordRef: context.db.ref(address.collection as CollectionName, address.record),
    fileRef: storedFileRef(context.db, path),
  };
}

async function drawDocument(parts: ServerParts, id: string) {
  const context = await openContext(parts);
  const document = await need(context.db.ref('documents', id));
  const layout = documentLayouts[document.layout];
  if (!layout) throw new Problem('not-found');
  return renderPdf(context, {
    ...layout(document as IssuedDocument<never>),
    title: `${document.title} ${document.number}`,
    letterhead: document.letterhead,
    stamp: document.void_reason === null ? undefined : 'DIBATALKAN',
  });
}

export const mediaActions = (parts: ServerParts) => ({
  /** A file is written once. Sending the same bytes again succeeds, so a lost reply costs nothing. */
  async upload(token: Token, path: string, bytes: Uint8Array): Promise<void> {
    const { context, address, policy, isUploader, recordRef, fileRef } = await locate(parts, token, path);
    allowIf(isUploader && (await policy.mayUpload(context, await read(recordRef), address.record)));

    const mime = mimeOfName(path);
    const realType = (await fileTypeFromBuffer(bytes))?.mime;
    checkFile(address.collection, realType, bytes.length);
    if (realType !== mime) checkFile(address.collection, undefined, bytes.length);

    const sha256 = createHash('sha256').update(bytes).digest('hex');
    // The transaction holds the path while the bytes are stored, and leaves no record if storing fails.
    await context.db.transaction(async (tx) => {
      const stored = await read(fileRef, tx);
      if (stored?.sha256 === sha256) return;
      if (stored) throw new Problem('file-taken');
      await parts.blobs.put(path, bytes, mime);
      tx.create(fileRef, { id: fileRef.id, path, sha256, mime, bytes: bytes.length, uploaded_at: context.now });
    });
  },

  async link(token: Token, path: string): Promise<SignedLink> {
    const { context, policy, isUploader, recordRef, fileRef } = await locate(parts, token, path);
    if (isUploader && (await read(fileRef))) return signLink(parts, path);
    const record = await read(recordRef);
    const isNamed = record !== null && policy.pathsOf(record).includes(path);
    allowIf(isNamed && (context.isStaff || (await policy.mayRead(context, record))));
    return signLink(parts, path);
  },

  async download(link: SignedLink): Promise<Uint8Array> {
    checkLink(parts, link);
    const address = parseMediaPath(link.path);
    if (address?.collection === 'documents') return drawDocument(parts, address.record);
    const bytes = await parts.blobs.get(link.path);
    if (!bytes) throw new Problem('not-found');
    return bytes;
  },

  async remove(token: Token, path: string): Promise<void> {
    const { context, isUploader } = await locate(parts, token, path);
    allowIf(isUploader);
    if (!(await removeUnreferencedFile(context, path))) throw new Problem('file-in-use');
  },
});
