import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { activeFilterCount, type FilterSettings } from '@/core/filters';
import { formatCoordinates } from '@/core/format';
import type { Place } from '@/core/place';
import { describeFilters } from '@/core/search/wording';
import { ActionMenu } from '@/ui/action-menu';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { space } from '@/ui/theme';
import { SaveToTrail } from '@/widgets/save-to-trail';
import { useShare } from '@/widgets/share';

export function PlaceActions({
  place,
  filters,
}: {
  place: Place;
  filters: FilterSettings;
}): ReactNode {
  const share = useShare();
  const [dialog, setDialog] = useState<'save' | 'share' | null>(null);
  // On a small phone they would push the buttons onto two rows, and the cards out of sight.
  const hasRoomForIcons = useWindowDimensions().width >= 375;
  const close = (): void => setDialog(null);
  const shareAlone = (): void => share({ kind: 'place', place });
  const name = place.name ?? formatCoordinates(place);

  return (
    <>
      <ButtonRow>
        <Button
          label="Save place to Trail"
          icon={hasRoomForIcons ? BookmarkPlus : undefined}
          style={styles.action}
          kind="primary"
          onPress={() => setDialog('save')}
        />
        <Button
          label="Share place"
          icon={hasRoomForIcons ? Share : undefined}
          style={styles.action}
          onPress={activeFilterCount(filters) > 0 ? () => setDialog('share') : shareAlone}
        />
      </ButtonRow>
      {dialog === 'save' && (
        <SaveToTrail item={{ kind: 'place', place: { ...place, name } }} onClose={close} />
      )}
      {dialog === 'share' && (
        <ActionMenu
          title="Share place"
          onClose={close}
          actions={[
            {
              title: 'With these filters',
              detail: describeFilters(filters),
              icon: SlidersHorizontal,
              onPress: () => share({ kind: 'place', place, filters }),
            },
            { title: 'Only the place', icon: MapPin, onPress: shareAlone },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { paddingHorizontal: space.sm } });
