import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { joinDetails } from '@/core/format';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { SamplePanel, SWITCHES, type SampleProps } from './sample-panel';
import { useSwitches } from './sample-world';

/** Marks the dev entry. Open or shut it takes room under the app, so it covers nothing. */
export function SampleStrip(props: SampleProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const switches = useSwitches(props.world);
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.drawer}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.strip}>
        <Icon of={FlaskConical} size={14} color="accent" />
        <Text variant="badge" color="accent" numberOfLines={1} style={styles.label}>
          {joinDetails(
            'Sample data',
            ...SWITCHES.map(({ name, title }) => switches[name] && title),
          )}
        </Text>
        <Icon of={isOpen ? ChevronDown : ChevronUp} size={14} color="accent" />
      </Touchable>
      {isOpen && <SamplePanel {...props} />}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  drawer: { maxHeight: '42%', backgroundColor: colors.accentFill },
  strip: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  label: { flexShrink: 1 },
}));
