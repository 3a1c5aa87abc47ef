import {webMapLink} from '@guiche/core/charter/links';
import {Platform} from 'react-native';

/** Opens the phone's own maps app, or a web map in a browser. */
export function mapLink(address: string): string {
  const place = encodeURIComponent(address);
  return Platform.select({
    ios: `maps:0,0?q=${place}`,
    android: `geo:0,0?q=${place}`,
    default: webMapLink(address),
  });
}
