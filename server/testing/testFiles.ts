import { randomUUID } from 'node:crypto';
import type { NewDocument, TravelDocument } from '@crew-travel/contract/paperwork/documents';
import type { Expense, NewExpense } from '@crew-travel/contract/paperwork/expenses';
import type { NewPaper, Paper } from '@crew-travel/contract/paperwork/papers';
import { fileForm, type ApiClient } from './apiClient';

/** A real PDF with one page for each text, which must be plain ASCII with no brackets. */
export function samplePdf(...pages: string[]): Buffer {
  const font = '<< /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >>';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, page) => `${3 + 2 * page} 0 R`).join(' ')}] >>`,
    ...pages.flatMap((text, page) => {
      const drawing = `30 30 360 40 re f BT /F1 20 Tf 30 150 Td (${text}) Tj ET`;
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 210] /Resources ${font} /Contents ${4 + 2 * page} 0 R >>`,
        `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
      ];
    }),
  ];
  return pdfOfObjects(objects);
}

/** A PDF of these objects, numbered from 1, of which the first is the catalogue. */
export function pdfOfObjects(objects: string[]): Buffer {
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + table + trailer, 'latin1');
}

/** Gives the file's address. */
export async function upload(client: ApiClient, bytes: Uint8Array = samplePdf('Sample')): Promise<string> {
  return (await client.post('/uploads', fileForm(bytes, 'upload'))).fileUrl;
}

export function claimBody(
  weekendId: string,
  receiptUrl: string,
  details: Partial<NewExpense> = {},
): NewExpense {
  const spending = { amount: '18.40', currency: 'EUR', category: 'meals', spentOn: '2024-07-02' } as const;
  return { clientId: randomUUID(), weekendId, receiptUrl, ...spending, ...details };
}

export async function newClaim(
  client: ApiClient,
  weekendId: string,
  details: Partial<NewExpense> = {},
): Promise<Expense> {
  return client.post(
    '/expenses',
    claimBody(weekendId, details.receiptUrl ?? (await upload(client)), details),
  );
}

export function paperBody(fileUrl: string, details: Partial<NewPaper> = {}): NewPaper {
  return {
    clientId: randomUUID(),
    type: 'passport',
    numberLast4: '4821',
    country: 'Hungary',
    fileUrl,
    ...details,
  };
}

export async function newPaper(client: ApiClient, details: Partial<NewPaper> = {}): Promise<Paper> {
  return client.post('/papers', paperBody(details.fileUrl ?? (await upload(client)), details));
}

export async function newDocument(
  office: ApiClient,
  weekendId: string,
  userId: string,
  details: Partial<NewDocument> = {},
): Promise<TravelDocument> {
  const fileUrl = details.fileUrl ?? (await upload(office));
  const pass = { userId, category: 'boardingPass', title: 'Boarding pass', fileUrl };
  return office.post(`/weekends/${weekendId}/documents`, { ...pass, ...details });
}
