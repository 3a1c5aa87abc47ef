import {useState} from 'react';

export interface Question<Subject> {
  /** Resolves with the citizen's answer to the dialog. */
  ask(subject: Subject): Promise<boolean>;
  subject: Subject | undefined;
  dialog: {visible: boolean; onConfirm(): void; onCancel(): void};
}

/** Lets an action stop half-way for a ConfirmDialog. */
export function useQuestion<Subject = void>(): Question<Subject> {
  const [open, setOpen] = useState<{
    subject: Subject;
    resolve(yes: boolean): void;
  } | null>(null);
  const answer = (yes: boolean) => (): void => {
    open?.resolve(yes);
    setOpen(null);
  };
  return {
    ask: subject => new Promise(resolve => setOpen({subject, resolve})),
    subject: open?.subject,
    dialog: {
      visible: open !== null,
      onConfirm: answer(true),
      onCancel: answer(false),
    },
  };
}
