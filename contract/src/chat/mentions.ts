import type { Mention, Roster } from './chat';
import { FORMER_MEMBER } from '../common/protocol';
import { foldText } from '../text/matching';

const MAX_MENTIONS = 50;
/** An "@" that starts a word, unlike the one in an email address or a link. */
const MENTION_START = /(?<![\p{L}\p{N}_./@-])@(?=\S)/gu;
const WORD_END = /(?![\p{L}\p{N}\p{M}]|-\p{L})/uy;

type Named = Pick<Mention, 'userIds' | 'group'>;

function namesIn({ people, groups }: Pick<Roster, 'people' | 'groups'>): Map<string, Named> {
  const byFirstName = new Map<string, string[]>();
  const names = new Map<string, Named>(groups.map((group) => [foldText(group), { userIds: [], group }]));
  for (const { id, displayName } of people) {
    const name = foldText(displayName);
    const [firstName = name] = name.split(' ');
    byFirstName.set(firstName, [...(byFirstName.get(firstName) ?? []), id]);
    names.set(name, { userIds: [...(names.get(name)?.userIds ?? []), id], group: null });
  }
  for (const [firstName, userIds] of byFirstName)
    if (userIds.length === 1 && !names.has(firstName)) names.set(firstName, { userIds, group: null });
  return names;
}

/** Finds "@Zoë Ferrán", "@mechanics" and, where only one person has it, "@zoe". The longest name wins. */
export function findMentions(body: string, roster: Pick<Roster, 'people' | 'groups'>): Mention[] {
  const names = namesIn(roster);
  // Accents typed as separate marks make the text longer than the folded name.
  const reach = 2 * Math.max(0, ...[...names.keys()].map((name) => name.length));
  const mentions: Mention[] = [];
  let taken = 0;
  for (const { index: at } of [...body.matchAll(MENTION_START)].slice(0, MAX_MENTIONS)) {
    for (let end = Math.min(body.length, at + 1 + reach); end > at + 1 && at >= taken; end--) {
      WORD_END.lastIndex = end;
      const named = WORD_END.test(body) && names.get(foldText(body.slice(at + 1, end)));
      if (!named) continue;
      mentions.push({ at, length: end - at, ...named });
      taken = end;
    }
  }
  return mentions;
}

/** Takes a person's name out of a message that mentions them. */
export function withoutMentionsOf(
  userId: string,
  body: string,
  mentions: Mention[],
): { body: string; mentions: Mention[] } {
  const kept: Mention[] = [];
  let text = '';
  let copied = 0;
  for (const mention of mentions) {
    text += body.slice(copied, mention.at);
    copied = mention.at + mention.length;
    const userIds = mention.userIds.filter((id) => id !== userId);
    const stays = userIds.length > 0 || mention.group !== null;
    if (stays) kept.push({ ...mention, at: text.length, userIds });
    text += stays ? body.slice(mention.at, copied) : `@${FORMER_MEMBER}`;
  }
  return { body: text + body.slice(copied), mentions: kept };
}

export function isMentioned(mentions: Mention[], userId: string, groups: string[]): boolean {
  return mentions.some(({ userIds, group }) => userIds.includes(userId) || (group && groups.includes(group)));
}
