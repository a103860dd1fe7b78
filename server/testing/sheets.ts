import type { ImportChoices } from '@crew-travel/contract/imports/sheets';
import { fileForm, type Answer, type ApiClient } from './apiClient';

export function sendSheet(
  office: ApiClient,
  path: string,
  contents: string | Uint8Array,
  choices?: ImportChoices,
): Promise<Answer> {
  const form = fileForm(contents, 'sheet');
  if (choices) form.append('choices', JSON.stringify(choices));
  return office.send('POST', path, form);
}
