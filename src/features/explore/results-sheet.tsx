import { useDeferredValue, useMemo, type ReactNode } from 'react';

import type { Results } from '@/core/search/results';
import { targetOf } from '@/core/search/subject';
import type { Explorer } from '@/data/search/explorer';
import { useSettings } from '@/hooks/use-settings';

import { ResultList } from './result-list';
import { Sheet, SheetButton } from './sheet';
import { SheetHeader, type CloseAction } from './sheet-header';
import type { SheetState } from './sheet-words';
import { useAndroidBack } from './use-android-back';
import { useExplored } from './use-explorer';
import type { MapActions } from './use-map-actions';
import type { MapLayout } from './use-map-layout';
import { usePlaceName } from './use-place-name';

interface ResultsSheetProps {
  explorer: Explorer;
  layout: MapLayout;
  actions: MapActions;
}

function SheetOf(props: ResultsSheetProps & { results: Results }): ReactNode {
  const { results, explorer, layout, actions } = props;
  const { filters } = useSettings();
  const opened = results.subject?.kind === 'place' ? results.subject : null;
  const state: SheetState = {
    results,
    strayed: useExplored(explorer, ({ strayed }) => strayed),
    selection: actions.selection,
    placeName: usePlaceName(opened && opened.place),
    radiusKm: opened ? targetOf(opened, filters).circle?.radiusKm : undefined,
  };

  function closeAction(): CloseAction | null {
    if (actions.selection?.kind === 'stack') {
      return { label: 'Back to all videos', onPress: actions.deselect };
    }
    if (opened?.about) {
      const onPress = (): void => explorer.openPlace({ ...opened, about: undefined });
      return { label: 'Back to the place', onPress };
    }
    return opened && { label: 'Close place', onPress: explorer.closePlace };
  }

  const close = closeAction();
  const coversMap = !layout.isWide && layout.stop === 'full';
  useAndroidBack(coversMap ? () => layout.setStop('half') : close && close.onPress);

  return (
    <Sheet
      layout={layout}
      header={
        <SheetHeader state={state} close={close} onRetry={explorer.retry}>
          <SheetButton layout={layout} />
        </SheetHeader>
      }
    >
      <ResultList explorer={explorer} state={state} onShow={actions.show} layout={layout} />
    </Sheet>
  );
}

/** Lists the area in view. With a place open it is the Place Sheet. */
export function ResultsSheet(props: ResultsSheetProps): ReactNode {
  const latest = useExplored(props.explorer, ({ results }) => results);
  // After a pan the eye is on the map, so the pins don't wait for the cards.
  const deferred = useDeferredValue(latest);
  const results = latest.subject?.kind === 'area' ? deferred : latest;
  // Not `memo`: inside one, React 19.2 never updates an effect event.
  return useMemo(() => <SheetOf {...props} results={results} />, [props, results]);
}
