import type { ImportChoices } from '@crew-travel/contract/imports/sheets';
import type { Answer, ApiClient } from '../apiClient';
import { pdfOf, printedPass, type SamplePass } from './files';

const FIRST_NAMES = 'Ada Ben Cleo Dan Eva Finn Gina Hugo Ida Jon Kira Leo Mia Nils Oda'.split(' ');
const SURNAMES =
  'Alder Birch Cedar Dunmore Elwood Farrow Garner Hollis Ingram Jessop Kendal Lorimer Mabey Norcott Oakes Pryor Quill Redfern Selby Thorne'.split(
    ' ',
  );

/** Up to 300 people with different names, seats and references. */
export function sampleFlyers(count: number): (SamplePass & { displayName: string })[] {
  return Array.from({ length: count }, (_, index) => {
    const [first, last] = [FIRST_NAMES[index % 15], SURNAMES[Math.floor(index / 15)]];
    return {
      displayName: `${first} ${last}`,
      name: `${last}/${first}`.toUpperCase(),
      seat: `${10 + Math.floor(index / 6)}${'ABCDEF'[index % 6]}`,
      reference: `K${100 + index}QZ`,
    };
  });
}

export async function passesPdf(passes: SamplePass[]): Promise<Buffer> {
  return pdfOf(await Promise.all(passes.map((pass) => printedPass(pass, 40, 50))));
}

export const OUT = 'BA 866 Y 01JUL 4 LHRBUD HK#  0845 1215  01JUL  E  BA/@';
export const HOME = 'BA 867 Y 05JUL 1 BUDLHR HK#  1310 1450  05JUL  E  BA/@';

/** An agent's display. In a segment, # stands for the number of seats and @ for the reference. */
export function display(names: string[], reference = 'HT4R8M', segments = [OUT, HOME]): string {
  return [
    `RP/LONAB3100/LONAB3100            JS/SU  14JUN27/0912Z   ${reference}`,
    `  ${names.map((name, index) => `${index + 1}.${name}`).join('   ')}`,
    ...segments.map(
      (line, index) =>
        `  ${names.length + index + 1}  ${line.replace('#', `${names.length}`).replace('@', reference)}`,
    ),
  ].join('\n');
}

export function sendDrop(
  office: ApiClient,
  path: string,
  files: (string | Uint8Array)[],
  choices?: ImportChoices,
): Promise<Answer> {
  const form = new FormData();
  files.forEach((file, index) => form.append('file', new Blob([Buffer.from(file)]), `file${index + 1}`));
  if (choices) form.append('choices', JSON.stringify(choices));
  return office.send('POST', path, form);
}
