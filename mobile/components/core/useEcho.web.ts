const ignore = (): undefined => undefined;

/** A browser's drawer is rendered with its owner, and needs no echo. */
export function useEcho<Value>(value: Value): [shown: Value, echo: (entered: Value) => void] {
  return [value, ignore];
}
