import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useState, type ReactNode } from 'react';

import { routes } from '@/core/routes';
import { toTrailDraft, type TrailWithItems } from '@/core/trail';
import { useRefresh } from '@/hooks/use-refresh';
import { useTrail } from '@/hooks/use-trails';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { Pending } from '@/ui/pending';
import { Screen } from '@/ui/screen';
import { OfflineBanner } from '@/widgets/offline-banner';
import { Tour, useTour } from '@/widgets/tour';
import { useTrailMenu } from '@/widgets/trail-menu';

import { ItemList } from './item-list';
import { ShareTrailDialog } from './share-trail-dialog';
import { useExportTrail } from './use-export-trail';

const showTrails = (): void => router.dismissTo(routes.trails);

function OpenTrail({ trail }: { trail: TrailWithItems }): ReactNode {
  const tour = useTour();
  const exportTrail = useExportTrail();
  const [isSharing, setIsSharing] = useState(false);
  const menu = useTrailMenu({
    onDeleted: showTrails,
    actions: () =>
      (['kml', 'gpx'] as const).map((format) => ({
        title: `Export places as ${format.toUpperCase()}`,
        icon: Download,
        onPress: () => exportTrail(toTrailDraft(trail), format),
      })),
  });
  useRefresh(trail.id, trail.items);

  if (tour.isPlaying) return <Tour title={trail.name} entries={trail.items} onClose={tour.stop} />;
  return (
    <Screen
      title="Trail"
      actions={
        <IconButton label="Trail options" icon={Ellipsis} onPress={() => menu.open(trail)} />
      }
    >
      <OfflineBanner />
      <ItemList trail={trail} onPlay={tour.start} onShare={() => setIsSharing(true)} />
      {menu.dialog}
      {isSharing && (
        <ShareTrailDialog trail={toTrailDraft(trail)} onClose={() => setIsSharing(false)} />
      )}
    </Screen>
  );
}

export function TrailScreen(): ReactNode {
  const query = useTrail(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <OpenTrail trail={query.data} />;
  return (
    <Screen title="Trail">
      {query.data === null ? (
        <EmptyState
          icon={RouteOff}
          title="This Trail isn’t on this device"
          message="It was deleted, or it is someone else’s. To send a Trail, use its Share button."
        >
          <Button label="See your Trails" kind="primary" onPress={showTrails} />
        </EmptyState>
      ) : (
        <Pending query={query} failureTitle="This Trail couldn't be read" />
      )}
    </Screen>
  );
}
