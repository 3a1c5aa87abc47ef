import type {Device} from '@guiche/core/api/account';
import {manufacturer, modelName, osName} from 'expo-device';
import {Platform} from 'react-native';

/** The model, and not the name its owner gave it, which is often their own. */
export function describeDevice(): Pick<Device, 'platform'> & {name?: string} {
  const model = [manufacturer, modelName].filter(Boolean).join(' ');
  return {
    platform: Platform.OS as Device['platform'],
    name: (model || osName)?.slice(0, 100),
  };
}
