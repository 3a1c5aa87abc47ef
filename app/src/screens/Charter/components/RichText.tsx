import {
  type Block,
  parseRichText,
  type Span,
} from '@guiche/core/charter/rich-text';
import {type ReactElement, useMemo} from 'react';
import {Text as NativeText} from 'react-native';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {makeStyles} from '@/theme/theme';
import {fontFamily} from '@/theme/typography';
import {openLink} from '../outside';

const BULLET = '•';

function Inline({text, strong, link}: Span): ReactElement {
  const styles = useStyles();
  return (
    <NativeText
      style={[strong && styles.strong, !!link && styles.link]}
      {...(link && {role: 'link', onPress: () => openLink(link)})}>
      {text}
    </NativeText>
  );
}

export function Blocks({blocks}: {blocks: Block[]}): ReactElement {
  return (
    <Stack gap="sm">
      {blocks.map((block, at) =>
        block.kind === 'paragraph' ? (
          <Text key={at}>
            {block.spans.map((span, index) => (
              <Inline key={index} {...span} />
            ))}
          </Text>
        ) : (
          <Stack key={at} role="list" gap="sm">
            {block.items.map((item, index) => (
              <Stack key={index} role="listitem" row gap="sm" align="baseline">
                <Text variant="strong" tone="accent" tabular>
                  {block.start === null ? BULLET : `${block.start + index}.`}
                </Text>
                <Stack grow>
                  <Blocks blocks={item} />
                </Stack>
              </Stack>
            ))}
          </Stack>
        ),
      )}
    </Stack>
  );
}

export function RichText({text}: {text: string}): ReactElement {
  return <Blocks blocks={useMemo(() => parseRichText(text), [text])} />;
}

const useStyles = makeStyles(({colors}) => ({
  strong: {fontFamily: fontFamily.bold},
  link: {color: colors.accent, textDecorationLine: 'underline'},
}));
