import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { routes } from '@/core/routes';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import { FormatGuide } from './format-guide';
import { Preview } from './preview';
import { RestoreResult } from './restore-result';
import { useImport } from './use-import';

export function ImportScreen(): ReactNode {
  const colors = useColors();
  const { stage, choose, save } = useImport();

  useEffect(() => {
    if (stage.name !== 'imported') return;
    const [trail, another] = stage.trails;
    if (trail && !another) router.replace(routes.trail(trail.id));
    else router.dismissTo(routes.trails);
  }, [stage]);

  return (
    <Screen title="Import">
      {stage.name === 'start' && <FormatGuide onChoose={choose} />}
      {stage.name === 'reading' && (
        <View role="status" style={styles.reading}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text color="quiet">Reading the file</Text>
        </View>
      )}
      {stage.name === 'refused' && (
        <ScrollView role="alert" aria-live="assertive">
          <EmptyState
            spoken
            icon={FileX}
            title={`Couldn't import ${stage.fileName ?? 'that'}`}
            message={stage.message}
          >
            <Button label="Choose another file" kind="primary" onPress={choose} />
          </EmptyState>
        </ScrollView>
      )}
      {'content' in stage && (
        <Preview
          fileName={stage.fileName}
          content={stage.content}
          isSaving={stage.name === 'saving'}
          onSave={save}
          onChoose={choose}
        />
      )}
      {stage.name === 'restored' && <RestoreResult outcome={stage.outcome} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  reading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
});
