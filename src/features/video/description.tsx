import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { readDescription, type Span } from '@/core/description';
import { openOutside } from '@/ui/open-outside';
import { SectionHeading } from '@/ui/section-heading';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** React Native for Web lets the keyboard reach a link that has no address, but not press it. */
function asLink(onPress: () => void): { role: 'link'; onPress: () => void } {
  const enterKey = { onKeyDown: ({ key }: KeyboardEvent) => key === 'Enter' && onPress() };
  return { role: 'link', onPress, ...enterKey };
}

function InlineLink({ text, onPress }: { text: string; onPress: () => void }): ReactNode {
  return (
    <Text {...asLink(onPress)} color="accent" style={useStyles().link}>
      {text}
    </Text>
  );
}

interface DescriptionProps {
  text: string;
  durationSec: number | null;
  onSeek: (seconds: number) => void;
}

export function Description({ text, durationSec, onSeek }: DescriptionProps): ReactNode {
  const styles = useStyles();
  const blocks = useMemo(() => readDescription(text, durationSec), [text, durationSec]);

  function renderSpan({ text: words, url, seconds }: Span, key: number): ReactNode {
    if (url) return <InlineLink key={key} text={words} onPress={() => openOutside(url)} />;
    if (seconds === undefined) return words;
    return <InlineLink key={key} text={words} onPress={() => onSeek(seconds)} />;
  }

  return (
    <>
      <SectionHeading>Description</SectionHeading>
      <View style={styles.body}>
        {blocks.map((block, key) =>
          block.kind === 'paragraph' ? (
            <Text key={key} selectable style={styles.paragraph}>
              {block.spans.map(renderSpan)}
            </Text>
          ) : (
            <Touchable key={key} {...asLink(() => onSeek(block.seconds))} style={styles.chapter}>
              <Text variant="label" color="accent" centered style={styles.time}>
                {block.time}
              </Text>
              <Text style={styles.title}>{block.title}</Text>
            </Touchable>
          ),
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  body: { paddingHorizontal: space.lg },
  paragraph: { marginVertical: space.xs + 2 },
  link: { textDecorationLine: 'underline' },
  chapter: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  time: {
    minWidth: 56,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.accentFill,
    fontVariant: ['tabular-nums'],
  },
  title: { flex: 1 },
}));
