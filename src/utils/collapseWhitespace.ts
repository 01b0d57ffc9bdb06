/** Also removes zero-width spaces and direction marks, which arrive with pasted text. */
export function collapseWhitespace(text: string): string {
  return text
    .replace(/[\u200b\u200e\u200f]/g, '')
    .replace(/[\s\0]+/g, ' ')
    .trim();
}
