import { router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useRef, useState, type ReactNode } from 'react';

import { routes } from '@/core/routes';
import type { TrailDraft } from '@/core/trail-draft';
import { keepForOffline } from '@/data/library/resolve-entries';
import { useServices } from '@/hooks/services';
import { Button } from '@/ui/button';
import { showToast, showWriteFailure } from '@/ui/toast';

/** Always makes a new Trail, whatever Trails of that name there are, and then opens it. */
export function SaveCopyButton({ trail }: { trail: TrailDraft }): ReactNode {
  const services = useServices();
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can come before the button is drawn as busy.
  const isPressed = useRef(false);

  async function save(): Promise<void> {
    if (isPressed.current) return;
    isPressed.current = true;
    setIsSaving(true);
    try {
      const copy = await services.trails.create(trail);
      keepForOffline(services, trail.items);
      showToast('Saved to your Trails');
      router.replace(routes.trail(copy.id));
    } catch (error) {
      showWriteFailure(error);
      isPressed.current = false;
      setIsSaving(false);
    }
  }

  return (
    <Button label="Save a copy" icon={BookmarkPlus} kind="primary" busy={isSaving} onPress={save} />
  );
}
