import { createRequire } from 'node:module';
import type * as Outlook from '@kenjiuno/msgreader';
import PostalMime from 'postal-mime';
import { Unreadable } from '../reading/reading';
import type { Contents, Source } from './contents';
import { readMessage } from './message';

// A CommonJS package, whose default export Node and the test runner would each import differently.
const { default: MsgReader } = createRequire(import.meta.url)('@kenjiuno/msgreader') as typeof Outlook;

const MAX_MIME_DEPTH = 30;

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

export function readOutlookMail({ bytes, context }: Source): Contents {
  const reader = new MsgReader(new Uint8Array(bytes).buffer);
  const { error, subject, body, bodyHtml, html, attachments = [] } = reader.getFileData();
  if (error || (subject ?? body ?? bodyHtml ?? html ?? attachments[0]) === undefined) {
    throw new Unreadable('unsupported', 'This is an Office file, and no Outlook mail. Save it as a PDF.');
  }
  return {
    ...readMessage(
      { subject, text: body, html: bodyHtml ?? (html && new TextDecoder().decode(html)) },
      context,
    ),
    attachments: attachments.map((attachment, index) => {
      const { fileName, content } = reader.getAttachment(attachment);
      return { name: fileName || `attachment ${index + 1}`, bytes: content };
    }),
  };
}
