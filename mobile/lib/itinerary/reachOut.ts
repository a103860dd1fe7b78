import { dialLink } from '@crew-travel/contract/text/phone';
import { Linking } from 'react-native';
import { showToast } from '../feedback/toast';

export function call(phone: string): void {
  Linking.openURL(dialLink(phone)).catch(() => showToast(`This device cannot call. The number is ${phone}.`));
}

/** Opens the device's messages with the text written. iOS reads the body after "&", and Android after "?". */
export function sendText(phone: string, text = ''): void {
  const link = `${dialLink(phone).replace('tel:', 'sms:')}${text && `?&body=${encodeURIComponent(text)}`}`;
  Linking.openURL(link).catch(() => showToast(`This device cannot send texts. The number is ${phone}.`));
}

export function copy(text: string, what: string): void {
  import('expo-clipboard')
    .then((clipboard) => clipboard.setStringAsync(text))
    .catch(() => false)
    .then((copied) =>
      showToast(copied ? `${what} copied` : { tone: 'error', message: 'Could not copy that.' }),
    );
}
