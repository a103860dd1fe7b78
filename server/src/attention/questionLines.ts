import type { AttentionLine } from '@crew-travel/contract/checks/attention';
import { groupedBy } from '@crew-travel/contract/checks/finding';
import { excerptOf, gistOf, isBlank, senderLabel } from '@crew-travel/contract/chat/chatRules';
import type { NamedRow } from '../chat/messageQueries';
import { openQuestions } from '../chat/questions';
import { threadMembers, type ThreadMember } from '../chat/readers';
import type { LineSource } from './season';

const OUT_OF_REACH =
  ' They are no longer on this weekend and cannot read its chat, so tell them another way.';

/** Only reading one tells a lost passport from a wish for a window seat, so each counts as urgent. */
function lineOf(question: NamedRow, members: ThreadMember[]): AttentionLine {
  const { weekendId, seq, about, body, sentAt, forId, senderId } = question;
  const topic = about ? ` about ${about}` : '';
  const said = isBlank(body) ? `sent a photo${topic}.` : `asks${topic}: “${excerptOf(gistOf(question))}”`;
  const canRead = members.some(({ id }) => id === (forId ?? senderId));
  return {
    kind: 'question',
    weekendId,
    message: `${senderLabel(question)} ${said}${canRead ? '' : OUT_OF_REACH}`,
    urgency: 'now',
    at: sentAt,
    action: canRead ? 'Answer' : 'Read',
    path: `/weekends/${weekendId}/chat?message=${seq}`,
  };
}

export const waitingQuestions: LineSource = async ({ db }, { viewer }) => {
  const lines: AttentionLine[] = [];
  for (const questions of groupedBy(await openQuestions(db, viewer.teamId), ({ weekendId }) => weekendId)) {
    const members = await threadMembers(db, questions[0].weekendId);
    lines.push(...questions.map((question) => lineOf(question, members)));
  }
  return lines;
};
