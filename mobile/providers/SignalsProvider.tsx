export function SignalsProvider(): null {
  return null;
}
