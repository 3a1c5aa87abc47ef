import type {Municipality} from '@guiche/core/api/municipalities';
import {cityLabel} from '@guiche/core/municipalities/label';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@/components/molecules/toast';
import {useFacade} from '@/hooks/services';
import {useAppDispatch, useAppSelector} from '@/hooks/store';
import {municipalitiesFacade} from '@/services/facades/municipalities';
import type {ApiError} from '@/services/result';
import {selectLink} from '@/store/account/selectors';
import {linkSaved} from '@/store/account/slice';

export interface LinkAttempt {
  city: Municipality;
  busy: boolean;
  /** Set from when the city asks for a code until the attempt ends. */
  proof?: {codeSent: boolean};
  error?: ApiError;
}

export interface CityLinker {
  attempt: LinkAttempt | null;
  link(city: Municipality, code?: string): Promise<void>;
  dismiss(): void;
}

export function useLinkCity(onLinked: () => void): CityLinker {
  const {t} = useTranslation('cities');
  const dispatch = useAppDispatch();
  const facade = useFacade(municipalitiesFacade);
  const [attempt, setAttempt] = useState<LinkAttempt | null>(null);

  function finish(city: Municipality): void {
    setAttempt(null);
    showToast(t('link.done', {city: cityLabel(city)}));
    onLinked();
  }

  // The answer may be lost, and the link still arrive with the next sync.
  const linked = useAppSelector(
    state => !!attempt?.error && !!selectLink(state, attempt.city.id),
  );
  const onLateLink = useEffectEvent(() => attempt && finish(attempt.city));
  useEffect(() => {
    if (linked) onLateLink();
  }, [linked]);

  async function link(city: Municipality, code?: string): Promise<void> {
    if (attempt?.busy) return;
    const proof = attempt?.city.id === city.id ? attempt.proof : undefined;
    setAttempt({city, busy: true, proof});
    const result = await facade.link(city.id, code);
    if (result.ok) {
      dispatch(linkSaved(result.value));
      return finish(city);
    }
    const {error} = result;
    if (error.code !== 'proof_required') {
      return setAttempt({city, busy: false, proof, error});
    }
    setAttempt({city, busy: false, proof: {codeSent: error.codeSent ?? false}});
    if (proof && error.codeSent) showToast(t('proof.sentAgain'));
  }

  return {attempt, link, dismiss: () => setAttempt(null)};
}
