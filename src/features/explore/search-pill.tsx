import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { activeFilterCount } from '@/core/filters';
import { routes } from '@/core/routes';
import type { Explorer } from '@/data/search/explorer';
import { useSettings } from '@/hooks/use-settings';
import { Icon } from '@/ui/icon';
import { NumberBadge } from '@/ui/number-badge';
import { Text } from '@/ui/text';
import { MODEST_GROWTH, radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { onMap } from './on-map';

export function SearchPill({ explorer }: { explorer: Explorer }): ReactNode {
  const styles = useStyles();
  const active = activeFilterCount(useSettings().filters);

  function openFilters(): void {
    const isShared = explorer.openedPlace()?.sharedFilters;
    router.navigate(isShared ? routes.filtersOverShared : routes.filters);
  }

  return (
    <View style={styles.pill}>
      <Touchable onPress={() => router.navigate(routes.placeSearch())} style={styles.search}>
        <Icon of={Search} />
        <Text
          color="quiet"
          numberOfLines={1}
          maxFontSizeMultiplier={MODEST_GROWTH}
          style={styles.prompt}
        >
          Search places
        </Text>
      </Touchable>
      <View style={styles.divider} />
      <Touchable
        aria-label={active > 0 ? `Filters, ${active} active` : 'Filters'}
        onPress={openFilters}
        style={styles.filters}
      >
        <Text variant="label" maxFontSizeMultiplier={MODEST_GROWTH}>
          Filters
        </Text>
        {active > 0 ? <NumberBadge value={active} /> : <Icon of={SlidersHorizontal} size={18} />}
      </Touchable>
    </View>
  );
}

const row = { flexDirection: 'row', alignItems: 'center' } as const;
const part = {
  ...row,
  minHeight: 50,
  gap: space.sm,
  paddingHorizontal: space.lg,
  borderRadius: radius.pill,
} as const;

const useStyles = themedStyles((colors) => ({
  pill: { ...row, ...onMap(colors) },
  search: { ...part, flex: 1, gap: space.md },
  prompt: { flexShrink: 1 },
  divider: { width: 1, height: space.xl, backgroundColor: colors.hairline },
  // Reversed, so that its words come in the order of its label.
  filters: { ...part, flexDirection: 'row-reverse' },
}));
