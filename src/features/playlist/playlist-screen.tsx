import { useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import type { ItemDraft } from '@/core/trail-draft';
import { isYouTubeId } from '@/core/youtube-id';
import { useEntries } from '@/hooks/use-entries';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { BadLink } from '@/widgets/bad-link';
import { SaveToTrail } from '@/widgets/save-to-trail';
import { useShare } from '@/widgets/share';

import { PlaylistView } from './playlist-view';

function Playlist({ playlistId }: { playlistId: string }): ReactNode {
  const item: ItemDraft = { kind: 'playlist', playlistId };
  const playlist = useEntries([item]).entries?.find((entry) => entry.kind === 'playlist')?.playlist;
  const share = useShare();
  const [isSaving, setIsSaving] = useState(false);
  return (
    <>
      <PlaylistView
        playlistId={playlistId}
        heading="Playlist"
        title={playlist?.title}
        total={playlist?.itemCount}
        headerAction={
          <IconButton label="Share playlist" icon={Share} onPress={() => share(item)} />
        }
        action={<Button label="Save to Trail" icon={Bookmark} onPress={() => setIsSaving(true)} />}
      />
      {isSaving && <SaveToTrail item={item} onClose={() => setIsSaving(false)} />}
    </>
  );
}

export function PlaylistScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  return isYouTubeId(id) ? <Playlist key={id} playlistId={id} /> : <BadLink />;
}
