export function DocumentsProvider(): null {
  return null;
}
