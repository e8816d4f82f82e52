import { usePathname } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { routeOf } from '@/core/links/route-of';
import { appLink } from '@/core/links/write-link';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { MODEST_GROWTH, space, themedStyles } from '@/ui/theme';

import { readPageLink } from './page-link';

interface Offer {
  /** React Native for Web draws a control with an `href` as an anchor. */
  anchor: { href: string };
  /** Where the link arrives, and where it leads. */
  pages: (string | undefined)[];
}

function offerAtLaunch(): Offer | null {
  const link = Platform.OS === 'web' ? readPageLink() : null;
  if (link?.kind !== 'destination') return null;
  return {
    anchor: { href: appLink(link.destination) },
    pages: [window.location.pathname, routeOf(link.destination).split(/[?#]/)[0]],
  };
}

/** Sits above a web page that a link opened, until it is dismissed or that page is left. */
export function OpenInAppBar(): ReactNode {
  const styles = useStyles();
  const [offer, setOffer] = useState(offerAtLaunch);
  const [hasTried, setHasTried] = useState(false);
  const pathname = usePathname();
  if (!offer?.pages.includes(pathname)) return null;
  return (
    <View role="banner" style={styles.bar}>
      <IconButton
        label="Stay in the browser"
        icon={X}
        color="quiet"
        onPress={() => setOffer(null)}
      />
      <Text
        aria-live="polite"
        variant="caption"
        color="quiet"
        maxFontSizeMultiplier={MODEST_GROWTH}
        style={styles.message}
      >
        {hasTried ? 'No app? It works here too.' : 'Map Video Discovery'}
      </Text>
      <Button
        {...offer.anchor}
        role="link"
        label="Open in app"
        kind="plain"
        onPress={() => setHasTried(true)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    backgroundColor: colors.fill,
  },
  message: { flex: 1, paddingLeft: space.xs },
}));
