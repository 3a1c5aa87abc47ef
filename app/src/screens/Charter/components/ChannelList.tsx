import type {ChannelKind} from '@guiche/core/charter/channels';
import {channelLink} from '@guiche/core/charter/links';
import type {Channel} from '@guiche/core/charter/schema';
import {memo, type ReactElement} from 'react';
import {Row} from '@/components/molecules/Row';
import {RowGroup} from '@/components/molecules/RowGroup';
import {dotted} from '@/i18n/format';
import {mapLink} from '@/services/device/maps';
import type {IconName} from '@/theme/icons';
import {openLink} from '../outside';
import {useCharterWords} from '../use-charter';

const ICONS: Record<ChannelKind, IconName> = {
  web: 'public',
  app: 'smartphone',
  counter: 'place',
  phone: 'call',
  email: 'mail-outline',
  post: 'local-post-office',
  other: 'info-outline',
};

interface Props {
  channels: Channel[];
  /** Added to an address, so that the map looks in the right city. */
  cityName: string;
}

export const ChannelList = memo(function ChannelList({
  channels,
  cityName,
}: Props): ReactElement {
  const words = useCharterWords();
  return (
    <RowGroup>
      {channels.map(({kind, label, value, hours}, at) => {
        const link =
          kind === 'counter' && value
            ? mapLink(`${value}, ${cityName}`)
            : channelLink({kind, value});
        return (
          <Row
            key={at}
            role="link"
            icon={ICONS[kind]}
            title={dotted(words.channels[kind], label)}
            subtitle={value ?? undefined}
            detail={hours ?? undefined}
            onPress={link ? () => openLink(link) : undefined}
          />
        );
      })}
    </RowGroup>
  );
});
