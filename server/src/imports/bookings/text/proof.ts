import { BOUGHT, PAID, PAPERWORK, PART_PAYMENT, SEND_OFF, SETTLED, TICKET_TITLE } from './purchase';
import { isFact, NEWS, says, type Sentence } from './sentences';
import { ASIDE, HANDING_OVER } from './subjects';
import { CONFIRMED } from './vocabulary';

const ONLY_A_FEE = /^(?!.{0,80}(?:total|gesamt)).{0,80}(?:\bfee\b|gebuhr)/i;
const THANKS = /\b(?:thank|dank|merci|gracias|grazie|bedankt|obrigad)/i;

/** What a text shows of a purchase. */
export interface Proof {
  /** Ahead of its flights, it says that they are bought. */
  isStated: boolean;
  /** It says so outright, and not only by a title or by thanks. */
  isConfirmed: boolean;
  hasTicket: boolean;
  /** It has a ticket number, or is stated and paid. */
  isClosed: boolean;
  /** Something in it speaks of a sale. */
  isSale: boolean;
  /** It wishes a good trip, or the like. */
  isSendOff: boolean;
  /** A sale, or a status which a held flight has too. */
  isBacked: boolean;
  /** A forwarder's note says that it passes the booking on. */
  isHandedOver: boolean;
}

export function isStatement(sentence: Sentence): boolean {
  return (
    isFact(sentence) && (says(sentence, BOUGHT) || (says(sentence, TICKET_TITLE) && !says(sentence, NEWS)))
  );
}

interface Mail {
  sentences: Sentence[];
  noteEnd: number;
  flightsStart: number;
  hasTicket: boolean;
  hasReference: boolean;
  /** It gives the old flight and the new. */
  isChange: boolean;
}

export function proofIn({
  sentences,
  noteEnd,
  flightsStart,
  hasTicket,
  hasReference,
  isChange,
}: Mail): Proof {
  const statements = sentences.filter(isStatement);
  const above = statements.filter(({ start }) => start <= flightsStart);
  const stating = (...patterns: RegExp[]): Sentence[] =>
    sentences.filter((one) => says(one, ...patterns) && isFact(one));
  const states = (...patterns: RegExp[]): boolean => stating(...patterns).length > 0;

  const isPaid =
    stating(PAID).some((one) => !says(one, ONLY_A_FEE)) &&
    !sentences.some((one) => says(one, PART_PAYMENT) && !says(one, ASIDE));
  const isConfirmed = above.some((one) => says(one, CONFIRMED, SETTLED));
  // A title or a word of thanks needs something to show for it.
  const isBorneOut = (one: Sentence): boolean =>
    hasReference || hasTicket || isPaid || isConfirmed || (says(one, BOUGHT) && !says(one, THANKS));
  const isStated = isChange || above.some(isBorneOut);
  const isClosed = hasTicket || (isStated && isPaid);
  const isSale = isStated || isClosed || statements.some(isBorneOut) || states(PAID, PAPERWORK);
  return {
    isStated,
    isConfirmed,
    hasTicket,
    isClosed,
    isSale,
    isSendOff: hasReference && states(SEND_OFF),
    isBacked: isSale || states(CONFIRMED),
    isHandedOver:
      !isChange && isSale && sentences.some((one) => one.start < noteEnd && says(one, HANDING_OVER, BOUGHT)),
  };
}
