import { Linking } from 'react-native';
import { showToast } from '../feedback/toast';

/** "+44 (0)7700 900123" dials as +447700900123: the bracketed zero is only for calls within the country. */
export function dialLink(phone: string): string {
  const number = phone.includes('+') ? phone.replace('(0)', '') : phone;
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

export function call(phone: string): void {
  Linking.openURL(dialLink(phone)).catch(() => showToast(`This device cannot call. The number is ${phone}.`));
}

export function copy(text: string, what: string): void {
  import('expo-clipboard')
    .then((clipboard) => clipboard.setStringAsync(text))
    .catch(() => false)
    .then((copied) =>
      showToast(copied ? `${what} copied` : { tone: 'error', message: 'Could not copy that.' }),
    );
}
