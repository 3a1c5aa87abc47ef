import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Spinner} from '@/components/atoms/Spinner';
import {Row} from '@/components/molecules/Row';
import {RowGroup} from '@/components/molecules/RowGroup';
import {Section} from '@/components/molecules/Section';
import {useExport} from '../use-export';

export function DataSettings(): ReactElement {
  const {t} = useTranslation('privacy');
  const navigation = useNavigation();
  const {busy, download} = useExport();
  return (
    <Section title={t('section')}>
      <RowGroup>
        <Row
          icon="privacy-tip"
          title={t('title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="download"
          title={t('export.action')}
          disabled={busy}
          accessory={busy ? <Spinner /> : undefined}
          onPress={download}
        />
        <Row
          danger
          icon="delete-forever"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </RowGroup>
    </Section>
  );
}
