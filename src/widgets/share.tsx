import type { Destination } from '@/core/destination';
import { sharedText } from '@/core/links/shared-text';
import { useServices } from '@/hooks/services';
import { showToast } from '@/ui/toast';

import { useCopyByHand } from './copy-by-hand';

/** Tries the share sheet, then the clipboard, then shows the text. It never rejects. */
export function useShareText(): (text: string) => Promise<void> {
  const { sharing } = useServices();
  const copyByHand = useCopyByHand();
  return async (text) => {
    try {
      if ((await sharing.shareText(text)) === 'copied') showToast('Link copied');
    } catch {
      copyByHand(text);
    }
  };
}

/** Shares a place, a video or a playlist. A Trail has choices to make: see `ShareTrailDialog`. */
export function useShare(): (destination: Destination) => void {
  const { webUrl } = useServices();
  const shareText = useShareText();
  return (destination) => {
    const text = sharedText(destination, webUrl);
    if (text) void shareText(text);
    else showToast('This is too large for a link.');
  };
}
