import type { CommandInput, CommandName, CommandResult } from '@rehal/domain';
import { requireIdToken } from './calls';
import type { Firebase } from './firebase';
import { fetchReply, timeLimitFor, withinLimit } from './requests';

interface MediaRequest extends Pick<RequestInit, 'method' | 'body'> {
  query: Record<string, string>;
  headers?: Record<string, string>;
  /** The size of `body`, which extends the timeout. */
  byteCount?: number;
}

export const getMediaUrl = ({ functionsUrl }: Firebase, query: Record<string, string>) =>
  `${functionsUrl}/media?${new URLSearchParams(query)}`;

/** Calls the media function as the signed-in user, and returns its JSON response. */
export function requestMedia<Result>(firebase: Firebase, { query, headers, byteCount = 0, ...init }: MediaRequest) {
  return withinLimit(async (signal) => {
    const authorization = `Bearer ${await requireIdToken(firebase)}`;
    const url = getMediaUrl(firebase, query);
    const response = await fetchReply(url, { ...init, headers: { ...headers, authorization }, signal });
    return (await response.json()) as Result;
  }, timeLimitFor(byteCount));
}

/** Sends `file` as binary. A callable would need base64, which is a third larger. */
export function callFileCommand<Name extends CommandName>(
  firebase: Firebase,
  name: Name,
  { file, ...fields }: CommandInput<Name> & { file: Blob },
) {
  const body = new FormData();
  body.append('fields', JSON.stringify(fields));
  body.append('file', file);
  const request = { method: 'POST', query: { command: name }, body, byteCount: file.size };
  return requestMedia<CommandResult<Name>>(firebase, request);
}
