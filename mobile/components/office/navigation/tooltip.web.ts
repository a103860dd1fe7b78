/** Props for the browser's own tooltip, since react-native-web does not pass on `title`. */
export function tooltip(words: string): object {
  return { ref: (element: HTMLElement | null) => element?.setAttribute('title', words) };
}
