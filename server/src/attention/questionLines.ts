import type { AttentionLine } from '@crew-travel/contract/checks/attention';
import { groupedBy } from '@crew-travel/contract/checks/finding';
import { excerptOf, gistOf, isBlank, senderLabel } from '@crew-travel/contract/chat/chatRules';
import type { NamedRow } from '../chat/messageQueries';
import { openQuestions } from '../chat/questions';
import { threadMembers } from '../chat/readers';
import { reachOf } from '../notifications/reach';
import type { LineSource } from './season';

const WARNINGS = {
  chat: '',
  notification:
    ' They are no longer on this weekend, so they get your answer as a notification or mail, without photos.',
  none: ' They are no longer on this weekend and cannot read its chat, so tell them another way.',
};

const askerOf = ({ forId, senderId }: NamedRow): string => forId ?? senderId;

/** Only reading one tells a lost passport from a wish for a window seat, so each counts as urgent. */
function lineOf(question: NamedRow, reachedBy: keyof typeof WARNINGS): AttentionLine {
  const { weekendId, seq, about, body, sentAt } = question;
  const topic = about ? ` about ${about}` : '';
  const said = isBlank(body) ? `sent a photo${topic}.` : `asks${topic}: “${excerptOf(gistOf(question))}”`;
  return {
    kind: 'question',
    weekendId,
    message: `${senderLabel(question)} ${said}${WARNINGS[reachedBy]}`,
    urgency: 'now',
    at: sentAt,
    action: reachedBy === 'none' ? 'Read' : 'Answer',
    path: `/weekends/${weekendId}/chat?message=${seq}`,
  };
}

export const waitingQuestions: LineSource = async (services, { viewer }) => {
  const { db } = services;
  const lines: AttentionLine[] = [];
  for (const questions of groupedBy(await openQuestions(db, viewer.teamId), ({ weekendId }) => weekendId)) {
    const members = await threadMembers(db, questions[0].weekendId);
    const reach = await reachOf(services, db, questions.map(askerOf));
    for (const question of questions) {
      const asker = askerOf(question);
      const outsideChat = reach(asker).obstacle ? 'none' : 'notification';
      lines.push(lineOf(question, members.some(({ id }) => id === asker) ? 'chat' : outsideChat));
    }
  }
  return lines;
};
