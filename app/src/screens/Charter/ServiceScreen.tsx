import {withCityDefaults} from '@guiche/core/charter/services';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {IconButton} from '@/components/atoms/IconButton';
import {EmptyState} from '@/components/molecules/EmptyState';
import {LoadFailed} from '@/components/molecules/LoadFailed';
import {Loading} from '@/components/molecules/Loading';
import {Screen} from '@/components/molecules/Screen';
import {useAppDispatch, useAppSelector} from '@/hooks/store';
import {problemText} from '@/i18n/messages';
import type {ScreenProps} from '@/navigation/types';
import {ServiceDetails} from './components/ServiceDetails';
import {shareService} from './outside';
import {savedToggled, selectMarks, serviceSeen} from './slice';
import {useCharter} from './use-charter';
import {useServiceAction} from './use-service-action';

export function ServiceScreen({
  route,
  navigation,
}: ScreenProps<'CharterService'>): ReactElement {
  const {t} = useTranslation(['charter', 'common']);
  const {municipalityId, serviceId} = route.params;
  const key = {municipalityId, serviceId};
  const dispatch = useAppDispatch();
  const {charter, error, refresh} = useCharter(municipalityId);
  const service = charter?.services.find(({id}) => id === serviceId);
  const saved = useAppSelector(state =>
    selectMarks(state, municipalityId).saved.includes(serviceId),
  );
  const action = useServiceAction(municipalityId, service?.action);
  const exists = !!service;
  useEffect(() => {
    if (exists) dispatch(serviceSeen({municipalityId, serviceId}));
  }, [dispatch, exists, municipalityId, serviceId]);

  function body(): ReactElement {
    if (!charter)
      return error ? (
        <LoadFailed message={problemText(error)} onRetry={refresh} />
      ) : (
        <Loading />
      );
    if (service)
      return (
        <ServiceDetails
          municipalityId={municipalityId}
          cityName={charter.city.name}
          service={withCityDefaults(service, charter)}
        />
      );
    return (
      <EmptyState
        icon="search-off"
        title={t('service.gone')}
        message={t('service.goneHint')}
        action={{
          label: t('service.all'),
          onPress: () => navigation.popTo('Charter', {municipalityId}),
        }}
      />
    );
  }

  const actions = exists && (
    <>
      <IconButton
        icon={saved ? 'bookmark' : 'bookmark-border'}
        label={t('service.save')}
        checked={saved}
        onPress={() => dispatch(savedToggled(key))}
      />
      <IconButton
        icon="share"
        label={t('common:share')}
        onPress={() => void shareService(key)}
      />
    </>
  );
  return (
    <Screen
      title={t('service.title')}
      actions={actions}
      footer={action && <Button {...action} />}>
      {body()}
    </Screen>
  );
}
