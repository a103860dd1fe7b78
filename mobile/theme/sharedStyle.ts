import { StyleSheet, type TextStyle } from 'react-native';

const compiled = new Map<string, TextStyle>();

/** For a style with few possible values and many wearers. A browser compiles an inline one each time it is drawn. */
export function sharedStyle(style: TextStyle): TextStyle {
  const key = JSON.stringify(style);
  const shared = compiled.get(key) ?? StyleSheet.create({ style }).style;
  compiled.set(key, shared);
  return shared;
}
