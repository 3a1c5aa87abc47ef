import type {CityCharter} from '@guiche/core/api/charter';
import {contactChannels} from '@guiche/core/charter/services';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Section} from '@/components/molecules/Section';
import {space} from '@/theme/tokens';
import {ChannelList} from './ChannelList';

export const CityContacts = memo(function CityContacts({
  city,
}: Pick<CityCharter, 'city'>): ReactElement | null {
  const {t} = useTranslation('charter');
  const channels = contactChannels(city.contacts);
  if (channels.length === 0) return null;
  return (
    <View style={styles.apart}>
      <Section title={t('contact')}>
        <ChannelList channels={channels} cityName={city.name} />
      </Section>
    </View>
  );
});

const styles = StyleSheet.create({apart: {paddingTop: space.lg}});
