import { excerptOf, gistOf, senderLabel } from '@crew-travel/contract/chat/chatRules';
import { openQuestions } from '../chat/questions';
import type { LineSource } from './season';

/** Only reading one tells a lost passport from a wish for a window seat, so each counts as urgent. */
export const waitingQuestions: LineSource = async ({ db }, { viewer }) =>
  (await openQuestions(db, viewer.teamId)).map((question) => {
    const { weekendId, seq, about, sentAt } = question;
    return {
      kind: 'question',
      weekendId,
      message: `${senderLabel(question)} asks${about ? ` about ${about}` : ''}: “${excerptOf(gistOf(question))}”`,
      urgency: 'now',
      at: sentAt,
      action: 'Answer',
      path: `/weekends/${weekendId}/chat?message=${seq}`,
    };
  });
