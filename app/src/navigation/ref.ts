import {createNavigationContainerRef} from '@react-navigation/native';
import type {RootParams} from './types';

export const navigationRef = createNavigationContainerRef<RootParams>();
