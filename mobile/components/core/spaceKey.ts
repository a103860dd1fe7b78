/** Phones activate every role from a keyboard by themselves. */
export function pressOnSpace(_onPress: () => void): object {
  return {};
}
