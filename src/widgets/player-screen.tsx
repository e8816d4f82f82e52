import { useIsFocused } from 'expo-router';
import { createContext, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fitsWithDialog, playerLayout } from '@/core/player/layout';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { KeepClearContext } from '@/ui/dialog';
import { Screen } from '@/ui/screen';
import { size, space, themedStyles } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';

const HEADER_HEIGHT = size.target + 2 * space.xs;

/** YouTube allows play only while its player is in sight. One screen is in front, so one plays. */
export const PlayerInSightContext = createContext(false);

interface PlayerScreenProps {
  title: ReactNode;
  onBack?: () => void;
  player: ReactNode;
  /** Goes under the player in a large window. Otherwise `children` is given it to place. */
  caption: ReactNode;
  /** Where an open dialog and the player don't both fit, the player gives way. */
  hasDialog?: boolean;
  children: (caption: ReactNode) => ReactNode;
}

/** A screen round YouTube's player, which nothing may cover: no dialog, toast or scrolled content. */
export function PlayerScreen(props: PlayerScreenProps): ReactNode {
  const { title, onBack, player, caption, hasDialog = false, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const window = useWindowDimensions();

  // Measured, since large text or a bar above the page moves it down.
  const body = useRef<View>(null);
  const [top, setTop] = useState(insets.top + HEADER_HEIGHT);
  const layout = playerLayout({
    width: window.width - insets.left - insets.right,
    height: window.height - top - insets.bottom,
  });
  const { width, height, isBeside, hasRoomBelow } = layout;
  const isLarge = isBeside && hasRoomBelow;

  const freeHeight = window.height - top - useKeyboardHeight();
  const givesWay = hasDialog && !fitsWithDialog(layout, freeHeight);
  const keepClear = useMemo(
    () => ({
      top: givesWay || isBeside ? 0 : top + height,
      left: givesWay || !isBeside ? 0 : insets.left + width,
    }),
    [givesWay, isBeside, top, height, insets.left, width],
  );

  return (
    <KeepClearContext value={keepClear}>
      <Screen wide title={title} onBack={onBack}>
        <View
          ref={body}
          onLayout={() => body.current?.measureInWindow((_, y) => y > 0 && setTop(y))}
          style={[styles.fill, isBeside && styles.beside]}
        >
          <View style={[{ width }, givesWay && styles.hidden]}>
            <View style={[styles.stage, { height }, isLarge && styles.inset]}>
              <PlayerInSightContext value={isFocused && isForeground && !givesWay}>
                {player}
              </PlayerInSightContext>
            </View>
            {isLarge && <ScrollView>{caption}</ScrollView>}
          </View>
          <View style={[styles.fill, styles.pane]}>
            {children(isLarge ? null : caption)}
            {/* In a low window the root's toasts would reach the player. These stay in the pane. */}
            {isFocused && <ToastHost />}
          </View>
        </View>
      </Screen>
    </KeepClearContext>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  hidden: { display: 'none' },
  stage: { backgroundColor: colors.media },
  inset: { marginHorizontal: space.lg },
  pane: { overflow: 'hidden' },
}));
