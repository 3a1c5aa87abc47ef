import type {Link} from '@guiche/core/api/municipalities';
import {cityLabel} from '@guiche/core/municipalities/label';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/molecules/Banner';
import {ConfirmDialog} from '@/components/molecules/ConfirmDialog';
import {showToast} from '@/components/molecules/toast';
import {useFacade} from '@/hooks/services';
import {useAppDispatch} from '@/hooks/store';
import {problemText} from '@/i18n/messages';
import {municipalitiesFacade} from '@/services/facades/municipalities';
import {linkRemoved} from '@/store/account/slice';

interface Attempt {
  link: Link;
  busy?: boolean;
  error?: string;
}

export function useUnlink(): {
  ask: (link: Link) => void;
  dialog: ReactElement | null;
} {
  const {t} = useTranslation('cities', {keyPrefix: 'unlink'});
  const dispatch = useAppDispatch();
  const {unlink} = useFacade(municipalitiesFacade);
  const [attempt, setAttempt] = useState<Attempt | null>(null);

  async function confirm(link: Link): Promise<void> {
    setAttempt({link, busy: true});
    const result = await unlink(link.id);
    // An earlier try may have worked although its answer was lost.
    if (!result.ok && result.error.code !== 'not_found') {
      return setAttempt({link, error: problemText(result.error)});
    }
    setAttempt(null);
    dispatch(linkRemoved(link.id));
    showToast(t('done', {city: cityLabel(link.municipality)}));
  }

  return {
    ask: link => setAttempt({link}),
    dialog: attempt && (
      <ConfirmDialog
        visible
        destructive
        title={t('title', {city: cityLabel(attempt.link.municipality)})}
        message={t('message')}
        confirmLabel={t('confirm')}
        busy={attempt.busy}
        onConfirm={() => confirm(attempt.link)}
        onCancel={() => setAttempt(null)}>
        {attempt.error && <Banner tone="danger" message={attempt.error} />}
      </ConfirmDialog>
    ),
  };
}
