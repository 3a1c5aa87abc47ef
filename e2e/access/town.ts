import {demoCharter} from '@guiche/cli/demo/charter/charter';
import {connectCity} from '@guiche/cli/demo/cities';
import {replaceCharter} from '@guiche/platform/charter/store';
import {updateCity} from '@guiche/platform/cities/store';
import {refreshCharter} from '@guiche/server/charter/mirror';
import type {Rig} from '@guiche/server/sync/testing/rig';

/** Its name is one long word. */
export const TOWN = {
  ibgeCode: '3538006',
  name: 'Pindamonhangaba',
  timeZone: 'America/Sao_Paulo',
  areaCode: '12',
};

export async function addTown({platform, server}: Rig): Promise<void> {
  const {ibgeCode} = TOWN;
  await connectCity(TOWN, server.context, platform);
  const settings = {serverUrl: server.origin};
  await updateCity(platform.context, ibgeCode, {settings});
  await replaceCharter(platform.context, ibgeCode, demoCharter(TOWN));
  await refreshCharter(server.context, ibgeCode);
}
