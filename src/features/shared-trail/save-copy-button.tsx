import { router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState, type ReactNode } from 'react';

import { routes } from '@/core/routes';
import { refIdOf } from '@/core/trail';
import type { TrailDraft } from '@/core/trail-draft';
import { keepForOffline } from '@/data/library/resolve-entries';
import { useServices } from '@/hooks/services';
import { Button } from '@/ui/button';
import { useOnce } from '@/ui/press-guards';
import { showToast, showWriteFailure } from '@/ui/toast';

/** Always makes a new Trail, whatever Trails of that name there are, and then opens it. */
export function SaveCopyButton({ trail }: { trail: TrailDraft }): ReactNode {
  const services = useServices();
  const [isSaving, setIsSaving] = useState(false);

  const save = useOnce(
    async () => {
      setIsSaving(true);
      const copy = await services.trails.create(trail);
      await services.videos.keepCached(
        trail.items.filter(({ kind }) => kind === 'video').map(refIdOf),
      );
      keepForOffline(services, trail.items);
      showToast('Saved to your Trails');
      router.replace(routes.trail(copy.id));
    },
    (error) => {
      setIsSaving(false);
      showWriteFailure(error);
    },
  );

  return (
    <Button label="Save a copy" icon={BookmarkPlus} kind="primary" busy={isSaving} onPress={save} />
  );
}
