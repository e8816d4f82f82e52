import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, SectionList } from 'react-native';

import { groupByDay } from '@/core/days';
import { titleOf } from '@/core/entry';
import type { RecentActivity } from '@/data/library/recent';
import { useServices } from '@/hooks/services';
import { useIsInView } from '@/hooks/use-is-in-view';
import { useRecent } from '@/hooks/use-recent';
import { useRefresh } from '@/hooks/use-refresh';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { EmptyState } from '@/ui/empty-state';
import { EntryCard } from '@/ui/entry-card';
import { IconButton } from '@/ui/icon-button';
import { ListFooter } from '@/ui/list-footer';
import { goToMap, openEntry } from '@/ui/navigation';
import { Pending } from '@/ui/pending';
import { Screen } from '@/ui/screen';
import { SectionHeading } from '@/ui/section-heading';
import { showWriteFailure } from '@/ui/toast';
import { OfflineBanner } from '@/widgets/offline-banner';

function RecentRow({ entry }: { entry: RecentActivity }): ReactNode {
  const { recent } = useServices();
  return (
    <EntryCard
      entry={entry}
      onPress={() => openEntry(entry)}
      trailing={
        <IconButton
          label={`Clear ${titleOf(entry)}`}
          icon={X}
          color="quiet"
          onPress={() => recent.remove(entry.id).catch(showWriteFailure)}
        />
      }
    />
  );
}

function RecentList({ entries }: { entries: RecentActivity[] }): ReactNode {
  const { now } = useServices();
  // The tab stays mounted, so "Today" is worked out again whenever it comes back into view.
  useIsInView();
  useRefresh('recent', entries);

  if (entries.length === 0) {
    return (
      <ScrollView>
        <EmptyState
          icon={Clock}
          title="Nothing here yet"
          message="Places and videos that you open will be listed here, by day."
        >
          <Button label="Explore the Map" kind="primary" onPress={goToMap} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <SectionList
      sections={groupByDay(entries, now())}
      // Not its id, which changes with each view: the row must outlast that to get its focus back.
      keyExtractor={({ kind, refId }) => `${kind} ${refId}`}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      renderSectionHeader={({ section }) => <SectionHeading>{section.title}</SectionHeading>}
      renderItem={({ item }) => <RecentRow entry={item} />}
      ListFooterComponent={entries.some(({ kind }) => kind === 'video') ? ListFooter : null}
    />
  );
}

export function RecentScreen(): ReactNode {
  const { recent } = useServices();
  const query = useRecent();
  const { data } = query;
  const [isClearing, setIsClearing] = useState(false);
  return (
    <Screen
      tab
      title="Recent"
      actions={
        !!data?.length && (
          <Button label="Clear all" kind="plain" onPress={() => setIsClearing(true)} />
        )
      }
    >
      <OfflineBanner />
      {data ? (
        <RecentList entries={data} />
      ) : (
        <Pending query={query} failureTitle="Recent couldn't be read" />
      )}
      {isClearing && (
        <ConfirmDialog
          title="Clear all of Recent?"
          message="Your Trails stay as they are."
          confirmLabel="Clear Recent"
          onConfirm={() => recent.clear().catch(showWriteFailure)}
          onClose={() => setIsClearing(false)}
        />
      )}
    </Screen>
  );
}
