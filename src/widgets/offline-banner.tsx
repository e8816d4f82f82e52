import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';
import { Notice } from '@/ui/notice';
import { space } from '@/ui/theme';

interface OfflineBannerProps {
  /** Shows it though the device says it is online, as when map tiles fail. */
  forced?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ forced = false, style }: OfflineBannerProps): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline && !forced) return null;
  return (
    <Notice icon={CloudOff} message="Offline — showing saved data" style={style ?? styles.banner} />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginVertical: space.xs },
});
