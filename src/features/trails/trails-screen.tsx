import { router } from 'expo-router';
import FolderInput from 'lucide-react-native/icons/folder-input';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { routes } from '@/core/routes';
import type { TrailOverview } from '@/core/trail';
import { useServices } from '@/hooks/services';
import { useTrails } from '@/hooks/use-trails';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { EmptyState } from '@/ui/empty-state';
import { ListFooter } from '@/ui/list-footer';
import { goToMap } from '@/ui/navigation';
import { Pending } from '@/ui/pending';
import { PromptDialog } from '@/ui/prompt';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { size, space } from '@/ui/theme';
import { OfflineBanner } from '@/widgets/offline-banner';
import { useTrailMenu } from '@/widgets/trail-menu';

import { AddPlaylistDialog } from './add-playlist-dialog';
import { TrailMatches } from './trail-matches';
import { TrailTile } from './trail-tile';
import { useMoveActions } from './use-move-actions';

const MIN_TILE_WIDTH = 150;
const MAX_COLUMNS = 3;
const MAX_SEARCH_LENGTH = 100;

function NoTrails(): ReactNode {
  return (
    <EmptyState icon={Route} title="No Trails yet — save a video to start one.">
      <Button label="Explore the Map" kind="primary" onPress={goToMap} />
    </EmptyState>
  );
}

function TrailGrid(props: { trails: TrailOverview[]; onAddPlaylist: () => void }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const menu = useTrailMenu({ actions: useMoveActions(props.trails) });
  const fitting = Math.floor(Math.min(width, size.column) / (MIN_TILE_WIDTH * fontScale));
  const columns = Math.max(1, Math.min(MAX_COLUMNS, fitting));
  return (
    <>
      <FlatList
        key={columns}
        numColumns={columns}
        data={props.trails}
        keyExtractor={({ id }) => id}
        windowSize={5}
        contentContainerStyle={styles.grid}
        renderItem={({ item }) => <TrailTile trail={item} columns={columns} onMenu={menu.open} />}
        ListHeaderComponentStyle={styles.sources}
        ListHeaderComponent={
          <ButtonRow>
            <Button label="Add playlist" icon={ListPlus} onPress={props.onAddPlaylist} />
            <Button
              label="Import"
              icon={FolderInput}
              onPress={() => router.navigate(routes.import)}
            />
          </ButtonRow>
        }
        ListEmptyComponent={NoTrails}
        ListFooterComponent={props.trails.some(({ coverUrl }) => coverUrl) ? ListFooter : null}
      />
      {menu.dialog}
    </>
  );
}

export function TrailsScreen(): ReactNode {
  const services = useServices();
  const query = useTrails();
  const [typed, setTyped] = useState('');
  const [dialog, setDialog] = useState<'create' | 'playlist' | null>(null);
  const close = (): void => setDialog(null);
  const trails = query.data;
  const hasTrails = !!trails?.length;

  function body(): ReactNode {
    if (!trails) return <Pending query={query} failureTitle="Your Trails couldn't be read" />;
    if (hasTrails && typed.trim()) return <TrailMatches typed={typed} trails={trails} />;
    return <TrailGrid trails={trails} onAddPlaylist={() => setDialog('playlist')} />;
  }

  return (
    <Screen
      tab
      title="Trails"
      actions={
        <Button label="Create" icon={Plus} kind="plain" onPress={() => setDialog('create')} />
      }
    >
      <OfflineBanner />
      {hasTrails && (
        <View style={styles.search}>
          <SearchField
            label="Search Trails"
            maxLength={MAX_SEARCH_LENGTH}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
      )}
      {body()}
      {dialog === 'playlist' && <AddPlaylistDialog onClose={close} />}
      {dialog === 'create' && (
        <PromptDialog
          title="New Trail"
          label="Trail name"
          submitLabel="Save"
          onSubmit={(name) => services.trails.create({ name, items: [] }).then(() => setTyped(''))}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  grid: { paddingHorizontal: space.sm + 2 },
  sources: { padding: space.sm - 2, paddingTop: space.xs, paddingBottom: space.md },
});
