import { format } from 'date-fns/format';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Merge from 'lucide-react-native/icons/merge';
import Route from 'lucide-react-native/icons/route';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Backup } from '@/core/files/backup-file';
import { countByKind } from '@/core/count-by-kind';
import { countOf } from '@/core/format';
import { Notice } from '@/ui/notice';
import { Row } from '@/ui/row';
import { SectionHeading } from '@/ui/section-heading';
import { space } from '@/ui/theme';

import { Headline } from './headline';

export function BackupPreview({ backup }: { backup: Backup }): ReactNode {
  const { createdAt, trails, recent, hiddenChannels } = backup;
  const header = (
    <>
      <Headline
        title={countOf(trails.length, 'Trail')}
        detail={`In a backup from ${format(createdAt, 'd MMMM yyyy')}`}
      />
      <Notice
        icon={Merge}
        message="Restoring adds to what is on this device, and removes nothing."
        style={styles.notice}
      />
    </>
  );
  const footer = (
    <>
      <SectionHeading>Also in it</SectionHeading>
      {recent.length > 0 && (
        <Row icon={Clock} title={`${countOf(recent.length, 'item')} in Recent`} />
      )}
      {hiddenChannels.length > 0 && (
        <Row icon={EyeOff} title={countOf(hiddenChannels.length, 'hidden channel')} />
      )}
      <Row icon={SlidersHorizontal} title="Filters and map settings" />
    </>
  );
  return (
    <FlatList
      tabIndex={0}
      data={[...trails].reverse()}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <Row icon={Route} title={item.name} detail={countByKind(item.items)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg, marginBottom: space.sm },
});
