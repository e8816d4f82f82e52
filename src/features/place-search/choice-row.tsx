import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { radius, space, themedStyles } from '@/ui/theme';

export interface Choice {
  icon: LucideIcon;
  title: string;
  detail: string;
}

interface ChoiceRowProps extends Choice {
  /** Marks the way forward, such as the row that Enter takes. */
  accented?: boolean;
  onPress: () => void;
}

export function ChoiceRow({ icon, accented = false, ...row }: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  const sign = (
    <View style={[styles.sign, accented && styles.accented]}>
      <Icon of={icon} color={accented ? 'accent' : 'quiet'} />
    </View>
  );
  return <Row {...row} leading={sign} />;
}

const useStyles = themedStyles((colors) => ({
  sign: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.fill },
  accented: { backgroundColor: colors.accentFill },
}));
