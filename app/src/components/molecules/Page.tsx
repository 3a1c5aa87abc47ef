import type {ReactElement, ReactNode} from 'react';
import {Platform, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles} from '@/theme/theme';
import {size, space} from '@/theme/tokens';
import {KeyboardAwareScrollView} from './keyboard';
import {type Refreshable, useRefreshControl} from './refresh-control';

interface Props extends Refreshable {
  children: ReactNode;
  /** In place of the usual padding. */
  contentStyle?: StyleProp<ViewStyle>;
}

export function Page(props: Props): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      // Arrow keys scroll only what can take the focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      bottomOffset={size.emblem}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(props)}
      contentContainerStyle={props.contentStyle ?? styles.content}>
      {props.children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = makeStyles(({gutter}) => ({
  content: {padding: gutter, paddingBottom: space.xl, gap: space.lg},
}));
