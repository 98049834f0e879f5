/** Keeps the signs and units of `text` in order inside Arabic or Urdu text. */
export function embedLeftToRight(text: string): string {
  return `\u202A${text}\u202C`;
}
