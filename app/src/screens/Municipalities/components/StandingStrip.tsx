import type {Relationship} from '@guiche/core/api/records';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import {Icon} from '@/components/atoms/Icon';
import {Stack} from '@/components/atoms/Stack';
import {Text} from '@/components/atoms/Text';
import {Touchable} from '@/components/atoms/Touchable';
import {useAppSelector} from '@/hooks/store';
import {spoken} from '@/i18n/format';
import {useStanding} from '@/screens/Relationships/use-standing';
import {selectRecords} from '@/store/records/selectors';
import {makeStyles, useTheme} from '@/theme/theme';
import {BAR_TEXT_SCALE, radius, size, space} from '@/theme/tokens';

function Pill({relationship}: {relationship: Relationship}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {tone, icon, label} = useStanding(relationship);
  return (
    <Touchable
      label={spoken(relationship.label, label)}
      onPress={() =>
        navigation.navigate('Relationship', {relationshipId: relationship.id})
      }
      style={[styles.pill, {backgroundColor: colors[`${tone}Tint`]}]}>
      <Icon name={icon} tone={tone} />
      <Stack gap="none" style={styles.texts}>
        <Text
          variant="label"
          numberOfLines={3}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {relationship.label}
        </Text>
        <Text
          variant="label"
          tone={tone}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {label}
        </Text>
      </Stack>
    </Touchable>
  );
}

/** The financial status of each of the city's relationships. */
export function StandingStrip(props: {
  municipalityId: string;
}): ReactElement | null {
  const styles = useStyles();
  const relationships = useAppSelector(state =>
    selectRecords(state, 'relationships', props.municipalityId),
  );
  if (relationships.length === 0) return null;
  return (
    <View style={styles.strip}>
      <FlatList
        horizontal
        data={relationships}
        renderItem={({item}) => <Pill relationship={item} />}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  strip: {
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  content: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  pill: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  texts: {maxWidth: size.pillText},
}));
