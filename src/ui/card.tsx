import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from './icon';
import { NumberBadge } from './number-badge';
import { Text } from './text';
import { size, space, themedStyles, useReadableWidth } from './theme';
import { THUMBNAIL_WIDTH } from './thumbnail';
import { Touchable } from './touchable';

/** What a list can add to any card. */
export interface CardExtras {
  onPress: () => void;
  /** Its stop number, as on the map. */
  number?: number;
  /** The user's own words. */
  note?: string | null;
  /** A line of the app's own, such as where a video starts. */
  remark?: string | null;
  selected?: boolean;
  /** Controls beside the card, outside its own press target. */
  trailing?: ReactNode;
}

interface CardProps extends CardExtras {
  picture: ReactNode;
  title: string;
  detail: string;
  /** The end of the quiet line, which stays whole when the line is too long. */
  figure?: string | null;
  /** For screen readers: what is written on the picture, and what its icons mean. */
  badge?: string | null;
  marks?: (string | false | undefined)[];
}

/** As room runs out, the quiet line becomes two, and then the words go under the picture. */
function useCardLayout(hasTrailing: boolean): { hasOneLine: boolean; isStacked: boolean } {
  const width = Math.min(useWindowDimensions().width, size.panel);
  const readable = useReadableWidth();
  const end = hasTrailing ? size.target : space.lg;
  const room = width - space.lg - THUMBNAIL_WIDTH - space.md - end;
  return { hasOneLine: room >= 1.5 * readable, isStacked: room < readable };
}

type QuietLineProps = Pick<CardProps, 'detail' | 'figure'> & { hasOneLine: boolean };

function QuietLine({ detail, figure, hasOneLine }: QuietLineProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={hasOneLine && styles.line}>
      <Text variant="caption" color="quiet" numberOfLines={1} style={styles.shrinks}>
        {detail}
      </Text>
      {!!figure && (
        <Text variant="caption" color="quiet" numberOfLines={1} style={styles.stays}>
          {hasOneLine ? `· ${figure}` : figure}
        </Text>
      )}
    </View>
  );
}

function Note({ note }: { note: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <View style={styles.noteIcon}>
        <Icon of={StickyNote} size={14} color="accent" />
      </View>
      <Text variant="caption" numberOfLines={8} style={styles.shrinks}>
        {note}
      </Text>
    </View>
  );
}

/** A picture, two lines of title and one quiet line: the row that every list of content uses. */
export function Card(props: CardProps): ReactNode {
  const {
    picture,
    title,
    detail,
    figure,
    badge,
    marks = [],
    number,
    note,
    remark,
    trailing,
  } = props;
  const styles = useStyles();
  const { hasOneLine, isStacked } = useCardLayout(Boolean(trailing));
  // For voice control, a label must hold what is written, in order. So the picture follows the words.
  const label = [title, detail, figure, remark, badge, number && `#${number}`, note, ...marks];
  return (
    <View style={[styles.card, props.selected && styles.selected]}>
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        onPress={props.onPress}
        style={[styles.target, !trailing && styles.alone]}
      >
        <View style={[styles.summary, isStacked && styles.stacked]}>
          <View style={[styles.words, !isStacked && styles.beside]}>
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            <QuietLine detail={detail} figure={figure} hasOneLine={hasOneLine} />
            {!!remark && (
              <Text variant="caption" color="accent" numberOfLines={2}>
                {remark}
              </Text>
            )}
          </View>
          <View style={styles.picture}>
            {picture}
            {number !== undefined && <NumberBadge value={number} style={styles.number} />}
          </View>
        </View>
        {!!note && <Note note={note} />}
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.accentFill },
  target: { flex: 1, gap: space.sm, paddingLeft: space.lg, paddingVertical: space.sm },
  summary: { flexDirection: 'row-reverse', alignItems: 'center', gap: space.md },
  alone: { paddingRight: space.lg },
  stacked: {
    flexDirection: 'column-reverse',
    alignItems: 'stretch',
    gap: space.xs,
    paddingVertical: space.xs,
  },
  picture: { width: THUMBNAIL_WIDTH },
  words: { gap: 2 },
  beside: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, overflow: 'hidden' },
  note: { flexDirection: 'row', gap: space.xs },
  noteIcon: { paddingTop: 2 },
  shrinks: { flexShrink: 1 },
  stays: { flexShrink: 0 },
  number: { position: 'absolute', top: -space.xs, left: -space.xs },
}));
