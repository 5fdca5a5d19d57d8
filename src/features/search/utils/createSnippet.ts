// A result shows two lines of about 25 characters on a small phone, and the match must be on them.
const MAX_LEADING_LENGTH = 22;
const MAX_SNIPPET_LENGTH = 140;

/** Returns one line of whole words of `text` around `matchIndex`, with an ellipsis at a cut end. */
export function createSnippet(text: string, matchIndex: number): string {
  let start = Math.max(0, matchIndex - MAX_LEADING_LENGTH);
  if (start > 0) {
    const spaceOffset = text.slice(start - 1, matchIndex).search(/\s/);
    start = spaceOffset === -1 ? matchIndex : start + spaceOffset;
  }
  const isEndCut = text.length > start + MAX_SNIPPET_LENGTH;
  const excerpt = text.slice(start, start + MAX_SNIPPET_LENGTH).replace(/\s+/g, ' ');
  // Removes a partial last word or, in text without spaces, half of a surrogate pair.
  const body = isEndCut ? `${excerpt.replace(/ \S{0,20}$|[\ud800-\udbff]$/, '')}…` : excerpt;
  return `${start > 0 ? '…' : ''}${body.trim()}`;
}
