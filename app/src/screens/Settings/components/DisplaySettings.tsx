import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '@/components/atoms/Text';
import {ChoiceRow} from '@/components/molecules/ChoiceRow';
import {RowGroup} from '@/components/molecules/RowGroup';
import {Section} from '@/components/molecules/Section';
import {useAppDispatch, useAppSelector} from '@/hooks/store';
import {
  LANGUAGE_CHOICES,
  languageChosen,
  selectLanguage,
} from '@/store/display/slice';

export function DisplaySettings(): ReactElement {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  return (
    <Section title={t('language.title')}>
      <RowGroup role="radiogroup" aria-label={t('language.title')}>
        {LANGUAGE_CHOICES.map(choice => (
          <ChoiceRow
            key={choice}
            kind="radio"
            title={t(`language.${choice}`)}
            checked={choice === language}
            onChange={() => dispatch(languageChosen(choice))}
          />
        ))}
      </RowGroup>
      <Text variant="small" tone="secondary">
        {t('theme')}
      </Text>
    </Section>
  );
}
