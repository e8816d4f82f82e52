import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Share from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { VideoEntry } from '@/core/entry';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, size, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useShare } from '@/widgets/share';

interface TileProps {
  label: string;
  icon: LucideIcon;
  primary?: boolean;
  onPress: () => void;
}

function Tile({ label, icon, primary = false, onPress }: TileProps): ReactNode {
  const styles = useStyles();
  const ink = primary ? 'onAccent' : 'ink';
  return (
    <Touchable onPress={onPress} style={[styles.tile, primary && styles.primary]}>
      <Icon of={icon} color={ink} />
      <Text variant="badge" color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface VideoActionsProps {
  entry: VideoEntry;
  /** The moment that the video was opened at, which a shared link keeps. */
  startSec: number | undefined;
  isSaved: boolean;
  onSave: () => void;
  onSaveMoment: () => void;
}

export function VideoActions(props: VideoActionsProps): ReactNode {
  const { entry, startSec, isSaved, onSave, onSaveMoment } = props;
  const { refId: videoId, video } = entry;
  const styles = useStyles();
  const share = useShare();
  const hasMoments = !video || (video.embeddable && !video.isLive);
  return (
    <View style={styles.row}>
      <Tile
        label="Save to Trail"
        icon={isSaved ? BookmarkCheck : Bookmark}
        primary
        onPress={onSave}
      />
      {hasMoments && <Tile label="Save this moment" icon={Timer} onPress={onSaveMoment} />}
      <Tile
        label="Share video"
        icon={Share}
        onPress={() => share({ kind: 'video', videoId, startSec })}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { maxWidth: size.dialog, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + 2 },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  primary: { backgroundColor: colors.accent },
}));
