import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { routes } from '@/core/routes';
import { useServices } from '@/hooks/services';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { size, space } from '@/ui/theme';
import { showToast, showWriteFailure } from '@/ui/toast';

/** What can be done about a video that the API has confirmed is gone. */
export function GoneVideo({ videoId, isSaved }: { videoId: string; isSaved: boolean }): ReactNode {
  const { trailItems } = useServices();

  async function remove(): Promise<void> {
    const removed = await trailItems.removeVideo(videoId);
    const undo = (): void => void trailItems.restore(removed).catch(showWriteFailure);
    showToast('Removed from your Trails', { label: 'Undo', onPress: undo });
  }

  return (
    <View style={styles.offer}>
      <Text color="quiet">
        {isSaved
          ? 'It is still in your Trails. Remove it, or keep it in case it comes back.'
          : 'Others may have filmed the same place.'}
      </Text>
      {isSaved ? (
        <Button label="Remove from Trails" onPress={() => remove().catch(showWriteFailure)} />
      ) : (
        <Button label="Go to the Map" onPress={() => router.dismissTo(routes.map())} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { maxWidth: size.dialog, gap: space.md, padding: space.lg },
});
