import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCoordinates } from '@/core/format';
import { useServices } from '@/hooks/services';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { MODEST_GROWTH, size, space } from '@/ui/theme';
import { YouTubeCredit } from '@/ui/youtube-credit';

import { FailureNotice } from './failure-notice';
import { sheetWords, type SheetState } from './sheet-words';

/** Leads back to the list that this one was opened from. */
export interface CloseAction {
  label: string;
  onPress: () => void;
}

interface SheetHeaderProps {
  state: SheetState;
  close: CloseAction | null;
  onRetry: () => void;
  /** The sheet's own control. */
  children?: ReactNode;
}

export function SheetHeader({ state, close, onRetry, children }: SheetHeaderProps): ReactNode {
  const { now, youtube } = useServices();
  const { title, detail } = sheetWords(state, now());
  const { subject, allowance, videos, heldOver } = state.results;
  const failure = youtube.hasKey ? state.results.failure : 'missingKey';
  const place = subject?.kind === 'place' && state.selection?.kind !== 'stack' && subject.place;
  // The banner already says that these are saved ones.
  const servedOffline = failure === 'offline' && videos.length > 0 && !heldOver;
  const credit = (videos.length > 0 || state.selection) && <YouTubeCredit />;

  return (
    <View style={styles.header}>
      <View>
        <View style={styles.top}>
          <Text
            role="heading"
            aria-live="polite"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MODEST_GROWTH}
            style={styles.title}
          >
            {title}
          </Text>
          {children}
          {close && <IconButton {...close} icon={X} color="quiet" />}
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="quiet" selectable={Boolean(place)}>
            {place ? formatCoordinates(place) : detail}
          </Text>
          {credit}
        </View>
        {place && (
          <Text variant="caption" color="quiet" aria-live="polite">
            {detail}
          </Text>
        )}
      </View>
      {failure && allowance !== 'nextPage' && !servedOffline && (
        <FailureNotice failure={failure} onRetry={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  top: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.md,
    marginBottom: -space.xs,
  },
  title: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
