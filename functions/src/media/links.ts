import { createHmac, timingSafeEqual } from 'node:crypto';
import { Problem } from '@rehal/domain';
import { allowIf } from '../core/caller';
import type { ServerParts } from '../core/parts';

const LINK_LIFETIME_MS = 10 * 60_000;

export type SignedLink = Record<'path' | 'expires' | 'signature', string>;

const sign = (secret: string, path: string, expires: string) =>
  createHmac('sha256', secret).update(`${expires}:${path}`).digest();

export function signLink({ clock, linkSecret }: ServerParts, path: string): SignedLink {
  const expires = String(clock().getTime() + LINK_LIFETIME_MS);
  return { path, expires, signature: sign(linkSecret, path, expires).toString('base64url') };
}

export function checkLink({ clock, linkSecret }: ServerParts, { path, expires, signature }: SignedLink): void {
  const expected = sign(linkSecret, path, expires);
  const given = Buffer.from(signature, 'base64url');
  allowIf(given.length === expected.length && timingSafeEqual(given, expected));
  if (clock().getTime() > Number(expires)) throw new Problem('link-expired');
}
