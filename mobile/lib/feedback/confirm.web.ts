import { questionSlot, type ConfirmQuestion } from './question';

export function askToConfirm(question: ConfirmQuestion): Promise<boolean> {
  questionSlot.read()?.answer(false);
  return new Promise((resolve) => {
    questionSlot.write({
      ...question,
      answer: (confirmed) => {
        questionSlot.write(null);
        resolve(confirmed);
      },
    });
  });
}
