import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';

import type { LatLng } from '@/core/geo';
import { useServices } from '@/hooks/services';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { RoundButton } from './round-button';

const NO_FIX = "Couldn't find your location. Check that location is turned on, and try again.";

function LocationHelp({ onClose }: { onClose: () => void }): ReactNode {
  const { openSettings } = useServices().locator;
  return (
    <Dialog title="Location access is off" onClose={onClose}>
      <Text>
        {openSettings
          ? 'To enable it, open Settings and allow Location for this app.'
          : "To enable it, allow Location in your browser's settings for this site."}
      </Text>
      <Text color="quiet">Your location only centres the map. It stays on this device.</Text>
      <Button
        label={openSettings ? 'Open Settings' : 'OK'}
        kind="primary"
        onPress={() => {
          onClose();
          void openSettings?.();
        }}
      />
    </Dialog>
  );
}

export function LocateButton({ onLocated }: { onLocated: (position: LatLng) => void }): ReactNode {
  const { locator } = useServices();
  const locate = useMutation({
    mutationFn: locator.locate,
    onSuccess(result) {
      if (result.status === 'located') onLocated(result.position);
      if (result.status === 'unavailable') showToast(NO_FIX);
    },
    onError: () => showToast(NO_FIX),
  });
  return (
    <>
      <RoundButton
        label="Locate me"
        icon={LocateFixed}
        busy={locate.isPending}
        onPress={locate.mutate}
      />
      {locate.data?.status === 'denied' && <LocationHelp onClose={locate.reset} />}
    </>
  );
}
