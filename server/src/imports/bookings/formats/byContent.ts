import { fileTypeFromBuffer } from 'file-type';
import { Unreadable } from '../reading/reading';
import { readCalendar } from './calendar';
import type { Contents, Source } from './contents';
import { readMail, readOutlookMail } from './mail';
import { readMessage } from './message';

const PICTURES = new Set(['jpg', 'png', 'apng', 'webp', 'gif', 'tif', 'avif']);
/** Pasted text can start with "From:" too, but has none of the headers that only programs write. */
const SAVED_MAIL = /^(?:mime-version|content-type|message-id|received|return-path|delivered-to):/im;
const HEADER = /^(?:From |[\w-]{1,60}:)/;
const JSON_LD = /^(?:\[\s*)?\{[^]*"@type"/;
const HTML = /<(?:!doctype html|html|head|body|table|div|p|br|pre|script|span|meta)[\s/>]/i;

/** A file's name says nothing here. The readers of pictures are loaded only when needed, since they are slow to start. */
export async function readByContent(source: Source): Promise<Contents> {
  const { bytes, context } = source;
  const start = new TextDecoder().decode(bytes.subarray(0, 32_000)).trimStart();
  const { ext = '' } = (await fileTypeFromBuffer(bytes.subarray(0, 4100)).catch(() => undefined)) ?? {};
  if (start.startsWith('%PDF-')) return (await import('./pdf')).readPdf(source);
  if (start.startsWith('PK\x03\x04')) return (await import('./walletPass')).readWalletPass(source);
  if (PICTURES.has(ext) || start.startsWith('\ufffdPNG'))
    return (await import('./picture')).readPicture(source);
  if (ext === 'cfb') return readOutlookMail(source);
  if (ext === 'heic')
    throw new Unreadable('unsupported', 'HEIC photos are not read. Save it as a JPEG, or take a screenshot.');
  if (start.includes('\0')) {
    throw new Unreadable(
      'unsupported',
      'This kind of file is not read. Add a mail, a PDF, a calendar file, a pass, a picture, or text saved as UTF-8.',
    );
  }
  if (HEADER.test(start) && SAVED_MAIL.test(start.split(/\r?\n\r?\n/, 1)[0] ?? '')) return readMail(source);
  const text = new TextDecoder().decode(bytes);
  if (/^BEGIN:VCALENDAR/i.test(start)) return readCalendar(text, context);
  if (JSON_LD.test(start))
    return readMessage({ html: `<script type="application/ld+json">${text}</script>` }, context);
  return readMessage(HTML.test(start) ? { html: text } : { text }, context);
}
