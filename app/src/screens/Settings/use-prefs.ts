import type {Prefs} from '@guiche/core/api/account';
import {useRef, useState} from 'react';
import {showToast} from '@/components/molecules/toast';
import {useFacade} from '@/hooks/services';
import {useAppDispatch, useAppSelector} from '@/hooks/store';
import {problemText} from '@/i18n/messages';
import {accountFacade} from '@/services/facades/account';
import {selectPrefs} from '@/store/account/selectors';
import {prefsSaved} from '@/store/account/slice';

type Change = Partial<Prefs>;

/** A change shows at once, is saved in its turn, and is undone if refused. */
export function usePrefs(): [Prefs | undefined, (change: Change) => void] {
  const dispatch = useAppDispatch();
  const {savePrefs} = useFacade(accountFacade);
  const saved = useAppSelector(selectPrefs);
  const [unsaved, setUnsaved] = useState<Change[]>([]);
  const queue = useRef(Promise.resolve());

  function change(next: Change): void {
    setUnsaved(changes => [...changes, next]);
    queue.current = queue.current.then(async () => {
      const answer = await savePrefs(next);
      if (answer.ok) dispatch(prefsSaved(answer.value));
      else showToast(problemText(answer.error), 'error');
      setUnsaved(changes => changes.slice(1));
    });
  }

  return [saved && Object.assign({}, saved, ...unsaved), change];
}
