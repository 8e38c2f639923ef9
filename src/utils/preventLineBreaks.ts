/** Replaces the spaces in `text` with no-break spaces, so that it wraps as one unit. */
export const preventLineBreaks = (text: string): string => text.replaceAll(' ', '\u00a0');
