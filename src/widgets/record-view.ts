import type { RecentStore } from '@/data/library/recent';
import { showToast } from '@/ui/toast';

/** Puts a video at the top of Recent. It never rejects. */
export function recordVideoView(recent: RecentStore, videoId: string): Promise<void> {
  return recent
    .add({ kind: 'video', videoId })
    .catch(() => showToast("Couldn't add this to Recent. Is the device's storage full?"));
}
