import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/services';
import { Button } from '@/ui/button';
import { goToMap } from '@/ui/navigation';
import { Text } from '@/ui/text';
import { size, space } from '@/ui/theme';
import { offerUndo, showWriteFailure } from '@/ui/toast';

/** What can be done about a video that the API has confirmed is gone. */
export function GoneVideo({ videoId, isSaved }: { videoId: string; isSaved: boolean }): ReactNode {
  const { trailItems } = useServices();

  async function remove(): Promise<void> {
    const removed = await trailItems.removeVideo(videoId);
    offerUndo('Removed from your Trails', () => trailItems.restore(removed));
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
        <Button label="Go to the Map" onPress={goToMap} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { maxWidth: size.dialog, gap: space.md, padding: space.lg },
});
