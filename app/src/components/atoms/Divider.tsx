import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles} from '@/theme/theme';
import {size} from '@/theme/tokens';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = makeStyles(({colors}) => ({
  line: {height: size.hairline, backgroundColor: colors.hairline},
}));
