import { type ReactNode, useState } from 'react';

import { type Ask, DialogContext, type Question } from '@/contexts/DialogContext';

import QuestionModal from './QuestionModal';

interface OpenQuestion {
  question: Question;
  settle: (answer?: string) => void;
}

/** Shows the app's questions one at a time, in the order asked. */
export default function DialogHost({ children }: { children: ReactNode }) {
  const [waiting, setWaiting] = useState<readonly OpenQuestion[]>([]);
  const [ask] = useState(
    (): Ask => (question) =>
      new Promise((resolve) => {
        const open: OpenQuestion = {
          question,
          settle: (answer) => {
            setWaiting((questions) => questions.filter((other) => other !== open));
            resolve(question.answers?.find(({ id }) => id === answer)?.id);
          },
        };
        setWaiting((questions) => [...questions, open]);
      }),
  );
  const [first] = waiting;
  return (
    <DialogContext value={ask}>
      {children}
      {first && <QuestionModal question={first.question} onAnswer={first.settle} />}
    </DialogContext>
  );
}
