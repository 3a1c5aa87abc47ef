import type {ReactElement} from 'react';
import {Platform, RefreshControl, type RefreshControlProps} from 'react-native';
import {useTheme} from '@/theme/theme';

export interface Refreshable {
  onRefresh?: () => void;
  refreshing?: boolean;
}

export function useRefreshControl({
  onRefresh,
  refreshing = false,
}: Refreshable): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useTheme();
  // A browser has no pull to refresh.
  if (!onRefresh || Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
