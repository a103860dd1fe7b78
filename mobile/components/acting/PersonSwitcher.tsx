export function PersonSwitcher(): null {
  return null;
}
