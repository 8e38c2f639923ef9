import { matchesSearch } from '../core/search';
import { loginKey, withoutHiddenMarks } from './identifiers';
import type { Account } from './records';

/** Part of a number is looked up as it is stored: `+62 812-34` is `081234`. */
export function accountSearchText(typed: string): string {
  const text = withoutHiddenMarks(typed).trim();
  return /^[\d\s+().-]+$/.test(text) ? loginKey(text.replace(/^\+62\s*0?/, '0')) : text;
}

export function matchesAccount(typed: string, { name, login_id, other_login_id }: Account): boolean {
  const identifiers = [login_id, other_login_id ?? ''];
  return matchesSearch(accountSearchText(typed), name, ...identifiers, ...identifiers.map(loginKey));
}
