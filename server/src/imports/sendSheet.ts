import { SHEET_TYPES } from '@crew-travel/contract/imports/sheetLimits';
import type { FastifyReply } from 'fastify';
import { workerTask } from '../platform/workers/pool';
import type exportSheetTask from './exportSheet.task';

const exportSheet = workerTask<typeof exportSheetTask>('imports/exportSheet');

export async function sendSheet(
  reply: FastifyReply,
  ...[content, format]: Parameters<typeof exportSheet>
): Promise<FastifyReply> {
  const { fileName, bytes } = await exportSheet(content, format);
  return reply
    .type(format === 'csv' ? `${SHEET_TYPES.csv}; charset=utf-8` : SHEET_TYPES.xlsx)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(bytes);
}
