import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { youtubeUrls } from '@/core/youtube-urls';
import type { Sharing } from '@/ports/sharing';
import { CheckRow } from '@/ui/check-row';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { SectionHeading } from '@/ui/section-heading';
import { size, themedStyles } from '@/ui/theme';

import { SAMPLE_PLAYLISTS } from '../youtube/sample/playlist-list';
import { useSwitches, type SampleWorld, type Switches } from './sample-world';

export const SWITCHES: { name: keyof Switches; title: string; detail: string }[] = [
  { name: 'slow', title: 'Slow', detail: 'Every call takes three seconds' },
  { name: 'offline', title: 'Offline', detail: 'The device has no connection' },
  { name: 'outOfQuota', title: 'Out of quota', detail: "The day's searches are spent" },
  { name: 'adBanner', title: 'Ad banner', detail: "Fills the Map's ad slot" },
];

export interface SampleProps {
  world: SampleWorld;
  sharing: Sharing;
}

export function SamplePanel({ world, sharing }: SampleProps): ReactNode {
  const styles = useStyles();
  const switches = useSwitches(world);
  const [hasRestarted, setHasRestarted] = useState(false);
  const [copiedId, setCopiedId] = useState<string>();

  function restartCams(): void {
    world.restartCams();
    setHasRestarted(true);
  }

  async function copy(playlistId: string): Promise<void> {
    const outcome = await sharing.shareText(youtubeUrls.playlist(playlistId));
    if (outcome === 'copied') setCopiedId(playlistId);
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.column}>
      {SWITCHES.map(({ name, ...words }) => (
        <CheckRow
          key={name}
          {...words}
          checked={switches[name]}
          onChange={(on) => world.turn(name, on)}
        />
      ))}
      <Row
        title="Restart live cams"
        detail={
          hasRestarted
            ? 'Restarted. Now open a cam that you saved.'
            : 'Every stream ends, and comes back under a new id'
        }
        trailing={<Icon of={hasRestarted ? Check : RotateCw} color="quiet" />}
        onPress={restartCams}
      />
      <SectionHeading>Playlists to paste</SectionHeading>
      {Object.values(SAMPLE_PLAYLISTS).map(({ id, title }) => (
        <Row
          key={id}
          title={title}
          detail={id === copiedId ? 'Copied' : youtubeUrls.playlist(id)}
          trailing={<Icon of={id === copiedId ? Check : Copy} color="quiet" />}
          onPress={() => copy(id)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { backgroundColor: colors.raised },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
}));
