import { useMemo, type ReactNode } from 'react';
import { SectionList } from 'react-native';

import { countByKind } from '@/core/count-by-kind';
import type { ImportPlan } from '@/core/files/plan-import';
import type { Stop } from '@/core/map/marks';
import type { TrailDraft } from '@/core/trail-draft';
import { SectionHeading } from '@/ui/section-heading';
import { MapHeader } from '@/widgets/map-header';

import { DraftRow } from './draft-row';
import { Headline } from './headline';
import { SkippedRow } from './skipped-row';

function stopsOf({ items }: TrailDraft, trailIndex: number): Stop[] {
  return items.flatMap((item, index) =>
    item.kind === 'place' ? { ...item.place, id: `${trailIndex} ${index}`, number: index + 1 } : [],
  );
}

function Overview({
  fileName,
  trails,
}: {
  fileName: string;
  trails: ImportPlan['trails'];
}): ReactNode {
  const stops = useMemo(() => trails.flatMap(stopsOf), [trails]);
  if (trails.length === 0) {
    return <Headline title="No places to save" detail={`${fileName} holds no point on the map.`} />;
  }
  const title = countByKind(trails.flatMap(({ items }) => items));
  if (stops.length === 0) return <Headline title={title} detail={fileName} />;
  return <MapHeader title={title} summary={fileName} credited={false} map={{ stops }} />;
}

export function TrailsPreview({
  fileName,
  plan,
}: {
  fileName: string;
  plan: ImportPlan;
}): ReactNode {
  const { trails, skipped } = plan;
  const sections = useMemo(
    () => trails.map(({ name, items }) => ({ name, data: items })),
    [trails],
  );

  const header = (
    <>
      <Overview fileName={fileName} trails={trails} />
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
