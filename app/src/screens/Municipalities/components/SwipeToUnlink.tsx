import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon} from '@/components/atoms/Icon';
import {Text} from '@/components/atoms/Text';
import {makeStyles} from '@/theme/theme';
import {radius, size, space} from '@/theme/tokens';

interface Props {
  onSwipe: () => void;
  children: (dragging: boolean) => ReactNode;
}

export function SwipeToUnlink({onSwipe, children}: Props): ReactElement {
  const {t} = useTranslation('cities');
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  const [dragging, setDragging] = useState(false);
  return (
    <GestureHandlerRootView style={styles.root}>
      <Swipeable
        ref={row}
        overshootRight={false}
        rightThreshold={size.touch}
        containerStyle={styles.root}
        onSwipeableOpenStartDrag={() => setDragging(true)}
        onSwipeableClose={() => setDragging(false)}
        onSwipeableWillOpen={() => {
          row.current?.close();
          onSwipe();
        }}
        renderRightActions={() => (
          <View aria-hidden style={styles.action}>
            <Icon name="link-off" tone="overdue" />
            <Text variant="tab" tone="overdue">
              {t('unlink.confirm')}
            </Text>
          </View>
        )}>
        {children(dragging)}
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  root: {overflow: 'visible'},
  action: {
    width: size.textBlock,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.overdueTint,
  },
}));
