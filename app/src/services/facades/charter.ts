import {getWholeCharter} from '@guiche/core/api/charter';
import type {Call} from '../transport';

export const charterFacade = (call: Call) => ({
  newerThan: (ibgeCode: string, version: string | undefined) =>
    call(getWholeCharter, {params: {ibgeCode}, query: {version}}),
});
