export interface Span {
  top: number;
  bottom: number;
}

const listeners = new Set<() => void>();

/** A form has marked its fields, and whatever scrolls them should show the first. */
export function announceRefusal(): void {
  listeners.forEach((listener) => listener());
}

export function onRefusal(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** The least scroll that shows the topmost field. Of one too tall for that it shows the end, where its message is. */
export function scrollToShow(fields: Span[], visible: Span, margin: number): number {
  const [first] = [...fields].sort((a, b) => a.top - b.top || b.bottom - a.bottom);
  if (!first) return 0;
  return Math.max(first.bottom + margin - visible.bottom, Math.min(0, first.top - margin - visible.top));
}
