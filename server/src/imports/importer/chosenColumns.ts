import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { ImportChoices } from '@crew-travel/contract/imports/sheets';
import { bareWord, type Headings, type Layout } from './columns';
import { quoted, type Questions } from './questions';

/** Each column's field: as chosen now, else as the team chose before, else by its heading. */
export function chosenColumns<Field extends string>(
  { columns, needs }: Layout<Field>,
  { headings, fields }: Omit<Headings<Field>, 'index'>,
  letters: string[],
  choices: ImportChoices,
  questions: Questions,
): (Field | null)[] {
  const words = headings.map(bareWord);
  const isField = (text: string): text is Field => Object.hasOwn(columns, text);
  const hasRoomFor = (text = ''): boolean =>
    isField(text) && (columns[text].repeats || !fields.includes(text));

  return letters.map((letter, index) => {
    const chosen = choices.columns?.[letter];
    if (chosen && !isField(chosen))
      throw new FieldError('choices', `Column ${letter} cannot hold ${quoted(chosen)}.`);

    // A choice holds for sheets with these very headings. For a word of the team's own, it holds in others too.
    const inThisForm = `column ${needs[0]?.[0]} ${words.join()} ${letter}`;
    const inAnyForm = words[index] && !fields[index] ? `column ${needs[0]?.[0]} ${words[index]}` : '';
    if (chosen !== undefined && words.length > 0) questions.remember(inThisForm, chosen);
    if (chosen !== undefined && inAnyForm) questions.remember(inAnyForm, chosen);
    const elsewhere = questions.recall(inAnyForm);
    const field =
      chosen ?? questions.recall(inThisForm) ?? (hasRoomFor(elsewhere) ? elsewhere : fields[index]);
    return field && isField(field) ? field : null;
  });
}
