import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { routes } from '@/core/routes';
import type { VideoSummary } from '@/core/video';
import { youtubeUrls } from '@/core/youtube-urls';
import { useServices } from '@/hooks/services';
import { useHiddenChannels } from '@/hooks/use-hidden-channels';
import { Button } from '@/ui/button';
import { openOutside } from '@/ui/open-outside';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { offerUndo, showWriteFailure } from '@/ui/toast';

import { Section, Subject } from './section';

export function ChannelSection({ video }: { video: VideoSummary }): ReactNode {
  const { channelId, channelTitle: title } = video;
  const { hiddenChannels } = useServices();
  const isHidden = useHiddenChannels().data?.some((hidden) => hidden.channelId === channelId);
  const [initial] = splitGraphemes(title.toUpperCase());

  function show(): void {
    hiddenChannels.show(channelId).catch(showWriteFailure);
  }

  function hide(): void {
    hiddenChannels
      .hide({ channelId, title })
      .then(() => offerUndo('Channel hidden from the Map', () => hiddenChannels.show(channelId)))
      .catch(showWriteFailure);
  }

  return (
    <Section>
      <Subject
        emblem={
          <Text variant="heading" color="accent" allowFontScaling={false}>
            {initial}
          </Text>
        }
        title={title}
        detail={isHidden ? 'Hidden by you' : 'Channel'}
        action={
          <Button
            label="Watch on YouTube"
            onPress={() => openOutside(youtubeUrls.channel(channelId))}
          />
        }
      />
      <View style={styles.links}>
        <Button
          label="Channel on map"
          icon={MapIcon}
          kind="plain"
          onPress={() => router.navigate(routes.channel(channelId))}
          style={styles.link}
        />
        <Button
          label={isHidden ? 'Unhide channel' : 'Hide this channel'}
          icon={isHidden ? Eye : EyeOff}
          kind="plain"
          onPress={isHidden ? show : hide}
          style={styles.link}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, marginBottom: -space.sm },
  link: { paddingHorizontal: 0 },
});
