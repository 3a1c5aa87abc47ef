import type {CharterWords} from '@guiche/core/charter/wording';
import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useCharterWords} from './use-charter';

export interface RowProps {
  words: CharterWords;
  onOpen: (serviceId: string) => void;
}

/** What every row of a city's charter shares, read once for all of them. */
export function useRowProps(municipalityId: string): RowProps {
  const navigation = useNavigation();
  const onOpen = useCallback(
    (serviceId: string) =>
      navigation.navigate('CharterService', {municipalityId, serviceId}),
    [navigation, municipalityId],
  );
  return {words: useCharterWords(), onOpen};
}
