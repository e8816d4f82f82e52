import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { formatBytes, joinDetails } from '@/core/format';
import { routes } from '@/core/routes';
import { cacheSizeInBytes, clearCache, deleteAllData } from '@/data/storage';
import { useServices } from '@/hooks/services';
import { useIsInView } from '@/hooks/use-is-in-view';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { goToMap } from '@/ui/navigation';
import { Row } from '@/ui/row';
import { showToast } from '@/ui/toast';

import { useBackUp } from './use-back-up';

function ClearCacheRow(): ReactNode {
  const services = useServices();
  const { data: bytes, refetch } = useQuery({
    queryKey: ['cache size'],
    queryFn: () => cacheSizeInBytes(services),
    enabled: useIsInView(),
  });

  function clear(): void {
    clearCache(services)
      .then(() => showToast('Cache cleared'))
      .catch(() => showToast("Couldn't clear the cache. Try again."))
      .finally(refetch);
  }

  const detail = joinDetails(bytes !== undefined && formatBytes(bytes), 'Trails and Recent stay');
  return <Row icon={Eraser} title="Clear cache" detail={detail} onPress={clear} />;
}

function DeleteAllRow(): ReactNode {
  const services = useServices();
  const [isAsking, setIsAsking] = useState(false);

  function deleteAll(): void {
    goToMap();
    deleteAllData(services)
      .then(() => showToast('All your data has been deleted'))
      .catch(() => showToast("Couldn't delete everything. Try again."));
  }

  return (
    <>
      <Row icon={Trash} title="Delete all my data" danger onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title="Delete all your data?"
          message="Every Trail and note, Recent, your settings and the cache will be removed from this device. This can’t be undone, so back up first if you may want them."
          confirmLabel="Delete everything"
          onConfirm={deleteAll}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

export function DataRows(): ReactNode {
  return (
    <>
      <Row
        icon={Download}
        title="Back up everything"
        detail="One file, to keep or take to a new phone"
        onPress={useBackUp()}
      />
      <Row
        icon={ArchiveRestore}
        title="Restore from a backup"
        detail="Adds to what is here"
        onPress={() => router.navigate(routes.import)}
      />
      <ClearCacheRow />
      <DeleteAllRow />
    </>
  );
}
