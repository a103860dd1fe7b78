/** Whether the app itself opens with no connection. An installed one always does. */
export function useAppSaved(): boolean {
  return true;
}
