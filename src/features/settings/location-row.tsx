import { useQuery } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';

import { useServices } from '@/hooks/services';
import { useIsInView } from '@/hooks/use-is-in-view';
import type { LocationPermission } from '@/ports/device';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { showToast } from '@/ui/toast';

const STATUS: Record<LocationPermission, string> = {
  granted: 'Allowed. Used only to centre the map.',
  denied: 'Not allowed',
  undetermined: 'Not asked yet',
};

export function LocationRow(): ReactNode {
  const { locator } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['location permission'],
    queryFn: locator.permission,
    enabled: useIsInView(),
  });
  const canAsk = permission === 'undetermined';

  async function change(): Promise<void> {
    if (canAsk) await locator.requestPermission();
    else if (locator.openSettings) await locator.openSettings();
    else showToast('Change Location in this site’s settings, beside the address bar.');
    await refetch();
  }

  return (
    <Row
      icon={LocateFixed}
      title="Location"
      detail={permission && STATUS[permission]}
      trailing={
        <Button
          label={canAsk ? 'Allow' : 'Change'}
          aria-label={canAsk ? 'Allow location' : 'Change location access'}
          onPress={() => change().catch(() => showToast('Change this in the device’s settings.'))}
        />
      }
    />
  );
}
