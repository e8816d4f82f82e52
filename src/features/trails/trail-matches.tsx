import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { FlatList, ScrollView } from 'react-native';

import { countOf } from '@/core/format';
import { routes } from '@/core/routes';
import type { TrailOverview } from '@/core/trail';
import { MAX_MATCHES, searchTrails } from '@/data/library/search-trails';
import { useLibrary } from '@/hooks/use-library';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { EntryCard } from '@/ui/entry-card';
import { IconButton } from '@/ui/icon-button';
import { ListFooter } from '@/ui/list-footer';
import { openEntry } from '@/ui/navigation';
import { Pending } from '@/ui/pending';
import { Text } from '@/ui/text';
import { Thumbnail } from '@/ui/thumbnail';

const openTrail = (trailId: string): void => router.navigate(routes.trail(trailId));

export function TrailMatches({
  typed,
  trails,
}: {
  typed: string;
  trails: TrailOverview[];
}): ReactNode {
  const query = useLibrary(['trail search', typed], (services) => searchTrails(services, typed), {
    placeholderData: keepPreviousData,
  });
  if (!query.data) return <Pending query={query} failureTitle="Your Trails couldn't be searched" />;

  const { trailIds, items } = query.data;
  if (trailIds.length + items.length === 0) {
    return (
      <ScrollView>
        <EmptyState
          icon={SearchX}
          title="No matches"
          message="Try another word from a Trail’s name, a title or a note."
        />
      </ScrollView>
    );
  }
  const nameOf = new Map(trails.map(({ id, name }) => [id, name]));
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      ListHeaderComponent={
        <>
          {trails
            .filter(({ id }) => trailIds.includes(id))
            .map((trail) => (
              <Card
                key={trail.id}
                title={trail.name}
                detail="Trail"
                figure={countOf(trail.itemCount, 'item')}
                picture={<Thumbnail url={trail.coverUrl} icon={Route} accented />}
                onPress={() => openTrail(trail.id)}
              />
            ))}
        </>
      }
      renderItem={({ item }) => (
        <EntryCard
          entry={item}
          note={item.note}
          remark={`In ${nameOf.get(item.trailId)}`}
          onPress={() => openEntry(item)}
          trailing={
            <IconButton
              label={`Open ${nameOf.get(item.trailId)}`}
              icon={Route}
              color="quiet"
              onPress={() => openTrail(item.trailId)}
            />
          }
        />
      )}
      ListFooterComponent={
        <ListFooter>
          {items.length === MAX_MATCHES && (
            <Text variant="caption" color="quiet" centered>
              {`These are the first ${MAX_MATCHES} matches. Add a word to narrow them.`}
            </Text>
          )}
        </ListFooter>
      }
    />
  );
}
