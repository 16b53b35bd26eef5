/** Excel ends a row with CR LF and a line within a cell with LF, and other programs mix them too. */
export function withLineFeeds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}
