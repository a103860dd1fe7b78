import type { Person } from '@crew-travel/contract/people/people';
import type { ImportChoices, ImportQuestion } from '@crew-travel/contract/imports/sheets';
import { counted } from '@crew-travel/contract/text/counts';
import { dotted } from '@crew-travel/contract/text/dotted';
import { useState, type ReactElement } from 'react';
import {
  ActionButton,
  AppText,
  Card,
  Chip,
  Cluster,
  StatusChip,
  TextField,
  ToolButton,
} from '@/components/core';
import { PeoplePicker } from '@/components/office/fields/PeoplePicker';
import { NewPersonDrawer } from '@/components/office/people/NewPersonDrawer';
import { FoundFields } from './FoundFields';
import { SourceQuote } from './SourceQuote';

interface Props {
  question: ImportQuestion;
  /** The other questions that have the same choices. */
  alike: ImportQuestion[];
  people: Person[];
  onChoose: (choices: ImportChoices) => void;
  onOpenColumns?: () => void;
}

export function QuestionCard({ question, alike, people, onChoose, onOpenColumns }: Props): ReactElement {
  const { key, row, cell, message, choices, remedy, answer, rowCount, source, fields } = question;
  const [text, setText] = useState(question.value);
  const [picking, setPicking] = useState(false);
  const [adding, setAdding] = useState(false);
  const reply = (value: string): void => onChoose({ answers: { [key]: value } });
  const mend = (): void => onChoose({ cells: { [cell ?? '']: text } });
  const picked = people.find(({ id }) => id === answer && !choices.some(({ value }) => value === id));
  const others = alike.filter((other) => other.answer !== answer);
  const where = source
    ? []
    : [!!row && `Row ${row}`, cell && `Cell ${cell}`, rowCount > 1 && counted(rowCount, 'row')];

  return (
    <Card>
      <Cluster>
        <StatusChip
          label={answer === null ? 'To answer' : question.isRemembered ? 'As last time' : 'Settled'}
          tone={answer === null ? 'amber' : 'green'}
        />
        <AppText variant="label" tone="quiet">
          {dotted(...where)}
        </AppText>
      </Cluster>
      <AppText variant="strong">{message}</AppText>
      {source && <SourceQuote {...source} />}
      {fields && <FoundFields fields={fields} answer={answer} onAnswer={reply} />}
      {remedy === 'text' && answer === null && (
        <TextField
          label={`Cell ${cell}`}
          hideLabel
          value={text}
          onChangeText={setText}
          onSubmitEditing={mend}
          autoCorrect={false}
        />
      )}
      <Cluster>
        {choices.map(({ value, label }) => (
          <Chip key={value} label={label} selected={value === answer} onPress={() => reply(value)} />
        ))}
        {remedy === 'person' && (
          <Chip
            icon="search"
            label={
              picked?.displayName ?? (source && choices.length < 2 ? 'Choose the person' : 'Someone else')
            }
            selected={Boolean(picked)}
            onPress={() => setPicking(true)}
          />
        )}
        {remedy === 'person' && answer === null && (
          <Chip icon="person-add" label="Add as a new person" onPress={() => setAdding(true)} />
        )}
        {remedy === 'text' && answer === null && (
          <ActionButton compact label="Use this" onPress={mend} disabled={text === question.value} />
        )}
        {remedy === 'columns' && onOpenColumns && (
          <ActionButton compact label="Choose columns" onPress={onOpenColumns} />
        )}
        {row !== null && !source && answer === null && (
          <ActionButton
            compact
            kind="quiet"
            label={`Leave row ${row} out`}
            onPress={() => onChoose({ skipRows: [row] })}
          />
        )}
        {answer !== null && others.length > 0 && (
          <ToolButton
            label={`Same for ${others.length} more`}
            onPress={() =>
              onChoose({ answers: Object.fromEntries(others.map((other) => [other.key, answer])) })
            }
          />
        )}
      </Cluster>
      {adding && (
        <NewPersonDrawer
          people={people}
          displayName={question.name}
          onAdded={reply}
          onClose={() => setAdding(false)}
        />
      )}
      {picking && (
        <PeoplePicker
          single
          title="Who is it?"
          people={people}
          selectedIds={picked ? [picked.id] : []}
          onClose={() => setPicking(false)}
          onDone={([id]) => {
            setPicking(false);
            if (id) reply(id);
          }}
        />
      )}
    </Card>
  );
}
