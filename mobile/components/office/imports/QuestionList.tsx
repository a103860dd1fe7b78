import type { Person } from '@crew-travel/contract/people/people';
import type { ImportChoices, ImportQuestion } from '@crew-travel/contract/imports/sheets';
import { useState, type ReactElement } from 'react';
import { ToolButton } from '@/components/core';
import { QuestionCard } from './QuestionCard';

const PAGE = 8;

interface Props {
  questions: ImportQuestion[];
  people: Person[];
  onChoose: (choices: ImportChoices) => void;
  onOpenColumns?: () => void;
}

/** Questions keep their places as they are answered, and the next open ones come into view. */
export function QuestionList({ questions, ...card }: Props): ReactElement {
  const [limit, setLimit] = useState(PAGE);
  const firstOf = (isOpen: boolean) =>
    questions.filter(({ answer }) => (answer === null) === isOpen).slice(0, limit);
  const chosen = new Set([...firstOf(true), ...firstOf(false)]);
  const hidden = questions.length - chosen.size;
  return (
    <>
      {questions
        .filter((question) => chosen.has(question))
        .map((question) => (
          <QuestionCard
            key={`${question.key} ${question.value}`}
            question={question}
            alike={questions.filter(({ topic }) => topic === question.topic)}
            {...card}
          />
        ))}
      {hidden > 0 && (
        <ToolButton label={`Show more questions (${hidden})`} onPress={() => setLimit(4 * limit)} />
      )}
    </>
  );
}
