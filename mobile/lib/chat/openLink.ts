import { Linking } from 'react-native';
import { showToast } from '../feedback/toast';

export function openLink(href: string): void {
  Linking.openURL(href).catch(() => showToast({ tone: 'error', message: 'This device cannot open that.' }));
}
