import { dialLink } from '@crew-travel/contract/text/phone';
import { Linking } from 'react-native';
import { showToast } from '../feedback/toast';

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
