import { mimeOfName, Problem, type Reason } from '@rehal/domain';
import { getAuth } from 'firebase-admin/auth';
import type { onRequest, Request } from 'firebase-functions/https';
import { nameFailure } from '../core/failures';
import type { Server } from '../server';
import { parseMultipartInput } from './multipartInput';

type Response = Parameters<ReturnType<typeof onRequest>>[1];

const HTTP_STATUS: Partial<Record<Reason, number>> = {
  'signed-out': 401,
  deactivated: 403,
  'not-authorized': 403,
  'link-expired': 403,
  'not-found': 404,
  'file-taken': 409,
  'file-in-use': 409,
  'file-too-large': 413,
  'server-fault': 500,
  'server-busy': 503,
  'storage-down': 503,
};

function verifiedToken(server: Server, request: Request) {
  const bearer = request.get('authorization')?.replace(/^Bearer /, '') ?? '';
  return getAuth(server.parts.app)
    .verifyIdToken(bearer)
    .catch(() => undefined);
}

/**
 * PUT stores a file, POST gives a signed link to it, GET follows that link and DELETE removes the file.
 * A POST with a `command` parameter runs a command whose input has a file.
 */
export async function answerMediaRequest(server: Server, request: Request, response: Response): Promise<void> {
  const getQueryParameter = (name: string) => (typeof request.query[name] === 'string' ? request.query[name] : '');
  const path = getQueryParameter('path');
  try {
    if (request.method === 'GET') {
      const bytes = await server.media.download({
        path,
        expires: getQueryParameter('expires'),
        signature: getQueryParameter('signature'),
      });
      response.set({ 'cache-control': 'private, max-age=600', 'x-content-type-options': 'nosniff' });
      response.type(mimeOfName(path)).send(Buffer.from(bytes));
      return;
    }
    const token = await verifiedToken(server, request);
    if (request.method === 'POST' && getQueryParameter('command')) {
      if (!token) throw new Problem('signed-out');
      const input = await parseMultipartInput(request.rawBody, request.get('content-type'));
      response.json(await server.command(token, { name: getQueryParameter('command'), input }));
      return;
    }
    if (request.method === 'POST') {
      response.json(await server.media.link(token, path));
      return;
    }
    if (request.method === 'PUT') await server.media.upload(token, path, request.rawBody ?? new Uint8Array());
    else if (request.method === 'DELETE') await server.media.remove(token, path);
    else throw new Problem('invalid');
    response.json({ path });
  } catch (error) {
    const problem = nameFailure(error);
    response.status(HTTP_STATUS[problem.reason] ?? 400).json(problem);
  }
}
