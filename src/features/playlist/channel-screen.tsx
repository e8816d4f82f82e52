import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';

import { Refusal } from '@/core/refusal';
import { isYouTubeId } from '@/core/youtube-id';
import { youtubeUrls } from '@/core/youtube-urls';
import { useServices } from '@/hooks/services';
import { Button } from '@/ui/button';
import { openOutside } from '@/ui/open-outside';
import { Pending } from '@/ui/pending';
import { Screen } from '@/ui/screen';
import { BadLink } from '@/widgets/bad-link';

import { PlaylistView } from './playlist-view';

const HEADING = 'Channel on map';

/** Reads the channel's uploads playlist, which costs no search. */
function Channel({ channelId }: { channelId: string }): ReactNode {
  const { youtube } = useServices();
  const query = useQuery({
    queryKey: ['channel', channelId],
    async queryFn() {
      const channel = await youtube.channel(channelId);
      if (!channel) throw new Refusal('This channel is no longer on YouTube.');
      return channel;
    },
    staleTime: Infinity,
  });

  if (!query.data) {
    return (
      <Screen title={HEADING}>
        <Pending query={query} failureTitle="This channel couldn't be loaded" />
      </Screen>
    );
  }
  return (
    <PlaylistView
      playlistId={query.data.uploadsPlaylistId}
      heading={HEADING}
      title={query.data.title}
      action={
        <Button
          label="Watch on YouTube"
          icon={ExternalLink}
          onPress={() => openOutside(youtubeUrls.channel(channelId))}
        />
      }
    />
  );
}

export function ChannelScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  return isYouTubeId(id) ? <Channel key={id} channelId={id} /> : <BadLink />;
}
