export function UnreadBadge(_: { weekendId: string }): null {
  return null;
}
