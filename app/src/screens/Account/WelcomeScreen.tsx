import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/atoms/Button';
import {Divider} from '@/components/atoms/Divider';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {Banner} from '@/components/molecules/Banner';
import {HeroScreen} from '@/components/molecules/HeroScreen';
import {SearchField} from '@/components/molecules/SearchField';
import {Section} from '@/components/molecules/Section';
import {useAppSelector} from '@/hooks/store';
import {problemText} from '@/i18n/messages';
import type {ScreenProps} from '@/navigation/types';
import {KeptCharters} from '@/screens/Charter/components/KeptCharters';
import {selectSession} from '@/store/session/selectors';
import {AvailabilityRow} from './components/AvailabilityRow';
import {CityResults} from './components/CityResults';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const {expired} = useAppSelector(selectSession);
  const [text, setText] = useState('');
  return (
    <HeroScreen title={t('common:appName')} subtitle={t('welcome.subtitle')}>
      {expired && <Banner message={problemText({code: 'unauthenticated'})} />}
      <Stack>
        <Button
          variant={expired ? 'secondary' : 'primary'}
          label={t('register.action')}
          onPress={() => navigation.navigate('Register')}
        />
        <Button
          variant={expired ? 'primary' : 'secondary'}
          label={t('signIn.action')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Stack>
      <Divider />
      <Section title={t('welcome.check')}>
        <Text variant="small" tone="secondary">
          {t('welcome.charter')}
        </Text>
        <SearchField
          label={t('cities.search')}
          defaultValue={text}
          onChangeText={setText}
        />
        <CityResults
          text={text}
          renderCity={city => <AvailabilityRow key={city.id} city={city} />}
        />
        <KeptCharters />
      </Section>
      <Button
        variant="ghost"
        label={t('privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </HeroScreen>
  );
}
