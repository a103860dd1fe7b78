import { FieldError } from '@crew-travel/contract/common/fieldError';
import { Refusal } from '../src/platform/refusal';

/** Each way in which a task can end. */
export default function chore(kind: string, value?: unknown): unknown {
  if (kind === 'refuse') throw new Refusal(415, 'unsupportedType', 'Not this.', { fields: { file: 'No.' } });
  if (kind === 'misread') throw new FieldError('file', 'Cut off.', 'damagedFile');
  if (kind === 'fail') throw new TypeError('A slip.');
  const hoard = [];
  while (kind === 'hoard') hoard.push(Array.from({ length: 1000 }, (_, n) => ({ n })));
  if (kind === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return typeof value === 'function' ? value(kind) : value;
}
