import { createRequire } from 'node:module';
import { decompressRTF } from '@kenjiuno/decompressrtf';
import type * as Outlook from '@kenjiuno/msgreader';
import iconv from 'iconv-lite';
import PostalMime from 'postal-mime';
import { deEncapsulateSync } from 'rtf-stream-parser';
import { Unreadable } from '../reading/reading';
import type { Contents, Source } from './contents';
import { readMessage, type Message } from './message';

// A CommonJS package, whose default export Node and the test runner would each import differently.
const { default: MsgReader } = createRequire(import.meta.url)('@kenjiuno/msgreader') as typeof Outlook;

const MAX_MIME_DEPTH = 30;
const MAX_PACKED_RTF_BYTES = 1024 * 1024;

export async function readMail({ bytes, context }: Source): Promise<Contents> {
  const mail = await PostalMime.parse(bytes, {
    forceRfc822Attachments: true,
    maxNestingDepth: MAX_MIME_DEPTH,
  });
  const attachments = mail.attachments.map(({ filename, content }, index) => ({
    name: filename ?? `attachment ${index + 1}`,
    bytes: typeof content === 'string' ? Buffer.from(content) : new Uint8Array(content),
  }));
  return { ...readMessage(mail, context), attachments };
}

/** Outlook wraps the HTML or text that it received in RTF, and may keep nothing else. */
function unwrapped(packed: Uint8Array | undefined): Message {
  // The library reads as far as the header says, whatever is there.
  if (!packed || packed.length < 16 || Buffer.from(packed).readUInt32LE() > MAX_PACKED_RTF_BYTES) return {};
  const rtf = Buffer.from(decompressRTF([...packed.subarray(0, MAX_PACKED_RTF_BYTES + 4)]));
  if (!/\\from(?:html1|text)/.test(rtf.toString('latin1', 0, 100))) return {};
  const { mode, text } = deEncapsulateSync(rtf, { decode: iconv.decode });
  return { [mode]: text.toString() };
}

export function readOutlookMail({ bytes, context }: Source): Contents {
  const reader = new MsgReader(new Uint8Array(bytes).buffer);
  const { error, subject, body, bodyHtml, html, compressedRtf, attachments = [] } = reader.getFileData();
  if (error || (subject ?? body ?? bodyHtml ?? html ?? compressedRtf ?? attachments[0]) === undefined) {
    throw new Unreadable('unsupported', 'This is an Office file, and no Outlook mail. Save it as a PDF.');
  }
  const page = bodyHtml ?? (html && new TextDecoder().decode(html));
  return {
    ...readMessage({ subject, text: body, ...(page ? { html: page } : unwrapped(compressedRtf)) }, context),
    attachments: attachments.map((attachment, index) => {
      const { fileName, content } = reader.getAttachment(attachment);
      return { name: fileName || `attachment ${index + 1}`, bytes: content };
    }),
  };
}
