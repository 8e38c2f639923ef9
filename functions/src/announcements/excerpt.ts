const MAX_EXCERPT_LENGTH = 160;

/** The start of `text` on one line, truncated at a word boundary. */
export function createExcerpt(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  if (characters.length <= MAX_EXCERPT_LENGTH) return characters.join('');
  const lastSpaceIndex = characters.lastIndexOf(' ', MAX_EXCERPT_LENGTH);
  return `${characters.slice(0, lastSpaceIndex > 0 ? lastSpaceIndex : MAX_EXCERPT_LENGTH).join('')}…`;
}
