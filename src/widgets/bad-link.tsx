import { router } from 'expo-router';
import { useEffect } from 'react';

import { LINK_NOT_RECOGNISED } from '@/core/links/not-recognised';
import { routes } from '@/core/routes';
import { showToast } from '@/ui/toast';

/** Takes the place of a screen whose address can't be read: says so, and leads to the Map. */
export function BadLink({ message = LINK_NOT_RECOGNISED }: { message?: string }): null {
  useEffect(() => {
    showToast(message);
    router.dismissTo(routes.map());
  }, [message]);
  return null;
}
