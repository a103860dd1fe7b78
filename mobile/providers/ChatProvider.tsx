export function ChatProvider(): null {
  return null;
}
