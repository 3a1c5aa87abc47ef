import type {CharterService} from '@guiche/core/charter/schema';
import type {Piece} from '@guiche/core/charter/search/highlight';
import {deadlineText} from '@guiche/core/charter/wording';
import {memo, type ReactElement, type Ref} from 'react';
import {Text as NativeText, type View} from 'react-native';
import {useCardStyles} from '@/components/atoms/Card';
import {Icon} from '@/components/atoms/Icon';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {Touchable} from '@/components/atoms/Touchable';
import {dotted, spoken} from '@/i18n/format';
import {makeStyles, useTheme} from '@/theme/theme';
import {space} from '@/theme/tokens';
import {fontFamily} from '@/theme/typography';
import type {RowProps} from '../use-row-props';

interface Props extends RowProps {
  service: CharterService;
  /** The title, cut where it matches the search. */
  pieces?: Piece[];
  ref?: Ref<View>;
}

/** One element for every row, so that React never draws it again. */
const CHEVRON = <Icon name="chevron-right" />;

function looksTheSame(a: Props, b: Props): boolean {
  return (
    a.service === b.service &&
    a.ref === b.ref &&
    a.words === b.words &&
    a.onOpen === b.onOpen &&
    JSON.stringify(a.pieces) === JSON.stringify(b.pieces)
  );
}

export const ServiceRow = memo(function ServiceRow({
  service,
  pieces,
  words,
  onOpen,
  ref,
}: Props): ReactElement {
  const styles = useStyles();
  const {card} = useCardStyles();
  const {cramped} = useTheme();
  const {id, title, category, department, deadline, free} = service;
  const facts = [
    category ?? department,
    deadline.kind !== 'unknown' && deadlineText(deadline, words),
    free && words.free,
  ];
  return (
    <Touchable
      ref={ref}
      label={spoken(title, ...facts)}
      onPress={() => onOpen(id)}
      feedback="tint"
      style={[card, styles.row]}>
      <Stack grow gap="xs">
        <Text variant="strong" style={pieces && styles.plain}>
          {pieces?.map(({text, matched}, at) =>
            matched ? (
              <NativeText key={at} style={styles.match}>
                {text}
              </NativeText>
            ) : (
              text
            ),
          ) ?? title}
        </Text>
        <Text variant="small" tone="secondary">
          {dotted(...facts)}
        </Text>
      </Stack>
      {!cramped && CHEVRON}
    </Touchable>
  );
}, looksTheSame);

const useStyles = makeStyles(({colors, inset}) => ({
  row: {
    // A browser's button would shrink to its text.
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: inset,
    paddingVertical: space.md,
  },
  plain: {fontFamily: fontFamily.regular},
  match: {fontFamily: fontFamily.bold, backgroundColor: colors.tile},
}));
