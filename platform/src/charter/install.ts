import {getCharter} from '@guiche/core/connector/charter';
import type {PlatformContext, PlatformHttp} from '../context';
import {readCharter} from './store';

export function installCharter(
  {db}: PlatformContext,
  {serve}: PlatformHttp,
): void {
  serve(getCharter, ({caller}) => readCharter(db, caller.ibgeCode));
}
