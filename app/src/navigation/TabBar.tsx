import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import type {IconName} from '@/theme/icons';
import {useReducedMotion} from '@/theme/reduced-motion';
import {makeStyles} from '@/theme/theme';
import {TabButton} from './TabButton';

/** Half a tab at the edge shows that the bar goes on. */
const TABS_IN_VIEW = 4.5;

interface Props extends BottomTabBarProps {
  label: string;
  tabs: Record<string, {icon: IconName}>;
  scrolls?: boolean;
}

export function TabBar(props: Props): ReactElement {
  const {state, descriptors, navigation, insets, scrolls} = props;
  const styles = useStyles();
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const tabWidth = width / TABS_IN_VIEW;

  useEffect(() => {
    const x = (state.index + 0.5) * tabWidth - width / 2;
    scroller.current?.scrollTo({x: Math.max(x, 0), animated});
  }, [state.index, tabWidth, width, animated]);

  const tabs = (
    <View role="tablist" aria-label={props.label} style={styles.tabs}>
      {state.routes.map(({key, name, params}, index) => {
        const options = descriptors[key]?.options;
        return (
          <TabButton
            key={key}
            title={options?.title ?? name}
            label={options?.tabBarAccessibilityLabel}
            icon={props.tabs[name]?.icon ?? 'category'}
            badge={Number(options?.tabBarBadge ?? 0)}
            selected={index === state.index}
            width={scrolls ? tabWidth : undefined}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true,
              });
              navigation.navigate(name, params);
            }}
          />
        );
      })}
    </View>
  );

  return (
    <View
      style={[styles.bar, {paddingBottom: insets.bottom}]}
      onLayout={
        scrolls ? event => setWidth(event.nativeEvent.layout.width) : undefined
      }>
      {scrolls ? (
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}>
          {tabs}
        </ScrollView>
      ) : (
        tabs
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bar: {backgroundColor: colors.navy},
  tabs: {flexDirection: 'row'},
}));
