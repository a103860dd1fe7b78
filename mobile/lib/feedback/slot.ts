export interface Slot<T> {
  read: () => T;
  write: (value: T) => void;
  watch: (onChange: () => void) => () => void;
}

/** One watchable value, for passing state that holds callbacks and so cannot live in Redux. */
export function createSlot<T>(initial: T): Slot<T> {
  const watchers = new Set<() => void>();
  let current = initial;
  return {
    read: () => current,
    write: (value) => {
      current = value;
      watchers.forEach((watcher) => watcher());
    },
    watch: (onChange) => {
      watchers.add(onChange);
      return () => watchers.delete(onChange);
    },
  };
}
