import {
  parseRichText,
  plainText,
  spansIn,
} from '@guiche/core/charter/rich-text';
import {Fragment, type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '@/components/atoms/Text';
import {Stack} from '@/components/atoms/Stack';
import {ChoiceRow} from '@/components/molecules/ChoiceRow';
import {Row} from '@/components/molecules/Row';
import {RowGroup} from '@/components/molecules/RowGroup';
import {useAppDispatch, useAppSelector} from '@/hooks/store';
import {openLink} from '../outside';
import {selectMarks, type ServiceKey, tickToggled} from '../slice';

export function Checklist({
  requirements,
  ...key
}: ServiceKey & {requirements: string[]}): ReactElement {
  const {t} = useTranslation('charter');
  const dispatch = useAppDispatch();
  const ticked = useAppSelector(
    state => selectMarks(state, key.municipalityId).ticked,
  )
    .filter(({serviceId}) => serviceId === key.serviceId)
    .map(({requirement}) => requirement);
  const items = useMemo(
    () =>
      [...new Set(requirements)].map(requirement => ({
        requirement,
        title: plainText(requirement),
        spans: spansIn(parseRichText(requirement)),
      })),
    [requirements],
  );
  const done = items.filter(item => ticked.includes(item.requirement)).length;
  return (
    <Stack gap="sm">
      <RowGroup>
        {items.map(({requirement, title, spans}) => (
          <Fragment key={requirement}>
            <ChoiceRow
              kind="checkbox"
              title={title}
              checked={ticked.includes(requirement)}
              onChange={() => dispatch(tickToggled({...key, requirement}))}
            />
            {/* A link cannot sit inside the checkbox, so each has a row. */}
            {spans.map(
              ({text, link}, at) =>
                link && (
                  <Row
                    key={at}
                    role="link"
                    icon="open-in-new"
                    title={text}
                    onPress={() => openLink(link)}
                  />
                ),
            )}
          </Fragment>
        ))}
      </RowGroup>
      <Text variant="small" tone="secondary">
        {t('service.ticked', {done, total: items.length})}
      </Text>
    </Stack>
  );
}
