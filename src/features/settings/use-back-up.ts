import { backupFile } from '@/core/files/backup-file';
import { countOf } from '@/core/format';
import { messageFor } from '@/core/refusal';
import { backUp } from '@/data/library/backup';
import { useServices } from '@/hooks/services';
import { useOneAtATime } from '@/ui/press-guards';
import { showToast } from '@/ui/toast';

/** Hands one file with everything in it to the share sheet, or downloads it. */
export function useBackUp(): () => void {
  const services = useServices();
  return useOneAtATime(async () => {
    try {
      const backup = await backUp(services);
      await services.sharing.shareFile(backupFile(backup));
      // A share sheet doesn't say whether the file was kept, so this can't claim that it is safe.
      showToast(`Made a backup file with ${countOf(backup.trails.length, 'Trail')}`);
    } catch (error) {
      showToast(messageFor(error, "Couldn't make the backup. Is the device's storage full?"));
    }
  });
}
