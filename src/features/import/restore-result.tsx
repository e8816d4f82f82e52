import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { routes } from '@/core/routes';
import type { RestoreOutcome } from '@/data/library/backup';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { space } from '@/ui/theme';

import { Headline } from './headline';
import { gainsOf, remarksOn } from './outcome-lines';

export function RestoreResult({ outcome }: { outcome: RestoreOutcome }): ReactNode {
  const gains = gainsOf(outcome);
  return (
    <ScrollView>
      {gains.length > 0 ? (
        <Headline title="Backup restored" detail="All that was on this device is still here." />
      ) : (
        <Headline
          title="Nothing new"
          detail="This device has all of the backup's Trails already."
        />
      )}
      {gains.map((gain) => (
        <Row key={gain} icon={Check} title={gain} />
      ))}
      {remarksOn(outcome).map((remark, index) => (
        <Row key={index} icon={Info} title={remark} />
      ))}
      {/* Not in the footer, where the second half of a double tap on Restore would land. */}
      <Button
        label="See your Trails"
        kind="primary"
        onPress={() => router.dismissTo(routes.trails)}
        style={styles.next}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ next: { margin: space.lg } });
