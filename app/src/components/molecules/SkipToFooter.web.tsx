import type {MouseEvent, ReactNode} from 'react';

function focusMainAction(event: MouseEvent): void {
  event.preventDefault();
  const buttons = document.querySelectorAll<HTMLElement>(
    '[data-footer] button:enabled',
  );
  // Those of hidden screens refuse the focus, so the last one on show keeps it.
  buttons.forEach(button => button.focus());
}

/** Spares a keyboard the rest of a long list. It shows only while focused. */
export function SkipToFooter({label}: {label: string}): ReactNode {
  return (
    <a href="#" data-skip onClick={focusMainAction}>
      {label}
    </a>
  );
}
