/** A touch screen has no pointer to rest on an icon. */
export function tooltip(_words: string): object {
  return {};
}
