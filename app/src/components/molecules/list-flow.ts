import type {ViewStyle} from 'react-native';

export const listFlow: ViewStyle = {};
