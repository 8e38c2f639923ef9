export const isEmail = (identifier: string): boolean => /^[^\s@/]+@[^\s@/]+\.[^\s@/]+$/.test(identifier.trim());

/** Contacts and WhatsApp wrap a copied number in invisible direction marks. */
export const withoutHiddenMarks = (text: string): string =>
  text.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '');

/** One spelling per identifier: `0812-345…`, `62812345…` and `+62 812 345…` are one number. */
export function loginKey(identifier: string): string {
  const typed = withoutHiddenMarks(identifier).trim().toLowerCase();
  if (isEmail(typed)) return typed;
  return typed.replace(/[^a-z0-9]/g, '').replace(/^620?(8\d{8,11})$/, '0$1');
}
