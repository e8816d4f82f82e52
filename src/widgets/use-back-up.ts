import { useRef } from 'react';

import { backupFile } from '@/core/files/backup-file';
import { countOf } from '@/core/format';
import { messageFor } from '@/core/refusal';
import { backUp } from '@/data/library/backup';
import { useServices } from '@/hooks/services';
import { showToast } from '@/ui/toast';

const FAILED = "Couldn't make the backup. Is the device's storage full?";

/** Hands one file with everything in it to the share sheet, or downloads it. */
export function useBackUp(): () => void {
  const services = useServices();
  const isRunning = useRef(false);

  async function share(): Promise<void> {
    const backup = await backUp(services);
    await services.sharing.shareFile(backupFile(backup));
    // A share sheet doesn't say whether the file was kept, so this can't claim that it is safe.
    showToast(`Made a backup file with ${countOf(backup.trails.length, 'Trail')}`);
  }

  return () => {
    if (isRunning.current) return;
    isRunning.current = true;
    share()
      .catch((error) => showToast(messageFor(error, FAILED)))
      .finally(() => (isRunning.current = false));
  };
}
