import type {ServiceAction} from '@guiche/core/charter/schema';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Action} from '@/components/molecules/action';
import {useAppSelector} from '@/hooks/store';
import {selectLink} from '@/store/account/selectors';
import {selectPhase} from '@/store/session/selectors';

const NEEDS = {second_copy: 'debts', certificate: 'certificates'} as const;

/** The way to do a service in the app, or the step that must come first. */
export function useServiceAction(
  municipalityId: string,
  action: ServiceAction | null | undefined,
): Action | null {
  const {t} = useTranslation('charter');
  const navigation = useNavigation();
  const signedIn = useAppSelector(selectPhase) === 'bound';
  const link = useAppSelector(state => selectLink(state, municipalityId));
  if (!action) return null;
  if (!signedIn)
    return {
      label: t('actions.signIn'),
      onPress: () => navigation.navigate('SignIn'),
    };
  if (!link)
    return {
      label: t('actions.link'),
      onPress: () => navigation.navigate('LinkCity'),
    };
  if (!link.municipality.profile.services.includes(NEEDS[action])) return null;
  return {
    label: t(`actions.${action}`),
    onPress: () =>
      action === 'certificate'
        ? navigation.navigate('CertificateRequest', {municipalityId})
        : navigation.navigate(
            'Main',
            {screen: 'Debts', params: {municipalityId}},
            {pop: true},
          ),
  };
}
