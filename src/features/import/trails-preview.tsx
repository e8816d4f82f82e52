import { useMemo, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { countByKind } from '@/core/count-by-kind';
import type { ImportPlan } from '@/core/files/plan-import';
import type { Stop } from '@/core/map/marks';
import type { TrailDraft } from '@/core/trail-draft';
import { SectionHeading } from '@/ui/section-heading';
import { radius, space } from '@/ui/theme';
import { MiniMap } from '@/widgets/mini-map';

import { DraftRow } from './draft-row';
import { Headline } from './headline';
import { SkippedRow } from './skipped-row';

function stopsOf({ items }: TrailDraft, trailIndex: number): Stop[] {
  return items.flatMap((item, index) =>
    item.kind === 'place' ? { ...item.place, id: `${trailIndex} ${index}`, number: index + 1 } : [],
  );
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
      renderItem={({ item, index }) => <DraftRow item={item} number={index + 1} />}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 220, marginHorizontal: space.lg, borderRadius: radius.control },
});
