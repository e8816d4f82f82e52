import { useIsFocused } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/services';
import { useSettings } from '@/hooks/use-settings';

import { MapButtons } from './map-buttons';
import { ResultsSheet } from './results-sheet';
import { TopBar } from './top-bar';
import { useCamera } from './use-camera';
import { useCentreAtLaunch } from './use-centre-at-launch';
import { useExplorer } from './use-explorer';
import { useFocusParam } from './use-focus-param';
import { useMapActions } from './use-map-actions';
import { useMapLayout } from './use-map-layout';
import { VideoMap } from './video-map';

function MapWithSheet(): ReactNode {
  const { AdSlot } = useServices();
  const { adConsent } = useSettings();
  const explorer = useExplorer();
  const camera = useCamera(explorer);
  const layout = useMapLayout();
  const actions = useMapActions(explorer, camera, layout);
  const [tilesFailing, setTilesFailing] = useState(false);

  const isReady = camera.hasView && layout.mapHeight > 0;
  useFocusParam(isReady, actions.show);
  useCentreAtLaunch(isReady, camera, actions);

  // A browser's Tab key reaches the controls that a full sheet covers.
  const uncoversInBrowser: object = {
    onKeyUp: ({ key }: KeyboardEvent) =>
      key === 'Tab' && layout.stop === 'full' && layout.setStop('half'),
  };

  return (
    <View style={styles.fills}>
      <View style={styles.stage}>
        <View {...uncoversInBrowser} onLayout={layout.measureMap} style={styles.fills}>
          <VideoMap
            explorer={explorer}
            camera={camera}
            actions={actions}
            insets={layout.insets}
            onTilesFailingChange={setTilesFailing}
          />
          <TopBar
            explorer={explorer}
            layout={layout}
            tilesFailing={tilesFailing}
            onSearchArea={actions.searchThisArea}
          />
          <MapButtons camera={camera} layout={layout} onLocated={actions.centreOn} />
        </View>
        <ResultsSheet explorer={explorer} layout={layout} actions={actions} />
      </View>
      {AdSlot && <AdSlot personalised={adConsent === 'granted'} />}
    </View>
  );
}

/** Under a screen that a link opened, no map is started until the user goes back to it. */
export function MapScreen(): ReactNode {
  const isFocused = useIsFocused();
  const [wasShown, setWasShown] = useState(false);
  if (isFocused && !wasShown) setWasShown(true);
  return useMemo(() => wasShown && <MapWithSheet />, [wasShown]);
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  // Reversed, so that the sheet is drawn over the map, and as a panel stands to its left.
  stage: { flex: 1, flexDirection: 'row-reverse', overflow: 'hidden' },
});
