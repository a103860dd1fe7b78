import { expect, test } from 'vitest';
import { readConfig } from './config';
import { openLog } from './log';

test('a caller that hangs up is not logged as an error, and other failures are', () => {
  const lines: string[] = [];
  const log = openLog(readConfig({}), { write: (line) => lines.push(line) });
  log.error(new Error('premature close'));
  log.error(new RangeError('too far'));
  expect(lines.map((line) => JSON.parse(line).err.type)).toEqual(['RangeError']);
});
