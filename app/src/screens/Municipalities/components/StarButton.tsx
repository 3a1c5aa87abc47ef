import type {Link} from '@guiche/core/api/municipalities';
import {cityLabel} from '@guiche/core/municipalities/label';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/atoms/IconButton';
import {showToast} from '@/components/molecules/toast';
import {useFacade} from '@/hooks/services';
import {useAppDispatch} from '@/hooks/store';
import {problemText} from '@/i18n/messages';
import {municipalitiesFacade} from '@/services/facades/municipalities';
import {linkSaved} from '@/store/account/slice';

/** The star changes at once, and goes back if the server does not take it. */
export function StarButton({link}: {link: Link}): ReactElement {
  const {t} = useTranslation('cities');
  const dispatch = useAppDispatch();
  const {setFavorite} = useFacade(municipalitiesFacade);
  const [wanted, setWanted] = useState<boolean | null>(null);
  const starred = wanted ?? link.favorite;

  async function toggle(): Promise<void> {
    if (wanted !== null) return;
    setWanted(!starred);
    const result = await setFavorite(link.id, !starred);
    if (result.ok) dispatch(linkSaved(result.value));
    else showToast(problemText(result.error), 'error');
    setWanted(null);
  }

  return (
    <IconButton
      icon={starred ? 'star' : 'star-border'}
      tone={starred ? 'focus' : 'secondary'}
      label={t('favorite', {city: cityLabel(link.municipality)})}
      checked={starred}
      onPress={toggle}
    />
  );
}
