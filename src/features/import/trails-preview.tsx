import ListVideo from 'lucide-react-native/icons/list-video';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { countByKind } from '@/core/files/count-by-kind';
import type { ImportPlan } from '@/core/files/plan-import';
import { formatCoordinates } from '@/core/format';
import type { Stop } from '@/core/map/marks';
import type { ItemDraft, TrailDraft } from '@/core/trail-draft';
import { Row } from '@/ui/row';
import { SectionHeading } from '@/ui/section-heading';
import { radius, space } from '@/ui/theme';
import { MiniMap } from '@/widgets/mini-map';

import { Headline } from './headline';
import { SkippedRow } from './skipped-row';

/** A row shows the opening of a note, which can run to pages. */
const LONG_NOTE = /^([^]{160})[^]+/u;

function stopsOf({ items }: TrailDraft, trailIndex: number): Stop[] {
  return items.flatMap((item, index) =>
    item.kind === 'place' ? { ...item.place, id: `${trailIndex} ${index}`, number: index + 1 } : [],
  );
}

function DraftRow({ item }: { item: ItemDraft }): ReactNode {
  const note = item.note?.replace(LONG_NOTE, '$1…');
  if (item.kind === 'place') {
    const detail = note ?? formatCoordinates(item.place);
    return <Row icon={MapPin} title={item.place.name} detail={detail} />;
  }
  const [icon, title] = item.kind === 'video' ? [Play, 'Video'] : [ListVideo, 'Playlist'];
  return <Row icon={icon} title={title} detail={note ?? 'Its title loads once it is saved'} />;
}

export function TrailsPreview({
  fileName,
  plan,
}: {
  fileName: string;
  plan: ImportPlan;
}): ReactNode {
  const { trails, skipped } = plan;
  const stops = useMemo(() => trails.flatMap(stopsOf), [trails]);
  const sections = useMemo(
    () => trails.map(({ name, items }) => ({ name, data: items })),
    [trails],
  );

  const header = (
    <>
      {trails.length > 0 ? (
        <Headline title={countByKind(trails.flatMap(({ items }) => items))} detail={fileName} />
      ) : (
        <Headline title="No places to save" detail={`${fileName} holds no point on the map.`} />
      )}
      {stops.length > 0 && <MiniMap stops={stops} style={styles.map} />}
      {skipped.length > 0 && <SectionHeading>Skipped</SectionHeading>}
      {skipped.map((group) => (
        <SkippedRow key={group.reason} skipped={group} />
      ))}
    </>
  );

  return (
    <SectionList
      tabIndex={0}
      sections={sections}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => <SectionHeading>{section.name}</SectionHeading>}
      renderItem={({ item }) => <DraftRow item={item} />}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 220, marginHorizontal: space.lg, borderRadius: radius.control },
});
