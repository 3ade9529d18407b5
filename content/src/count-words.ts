/** Markdown's own symbols, such as `##` and table rules, are not words. */
export function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter((token) => /[\p{Letter}\p{Number}]/u.test(token)).length;
}
