import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { youtubeUrls } from '@/core/youtube-urls';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { openOutside } from '@/ui/open-outside';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

const SECTIONS = {
  'No account, no server':
    'We run no server and collect nothing. The app has no analytics, and the map’s telemetry is off.',
  'What is on this device':
    'Your Trails, notes, Recent, hidden channels and settings. YouTube’s answers are cached for 24 hours. The details of videos that you saved or viewed are refreshed, or blanked, within 30 days. A phone’s own backup, if it is on, includes what you saved.',
  'Your location':
    'It is used only to centre the map. It is rounded to about a kilometre at once, and never stored. Centring on it searches nothing.',
  'What others see':
    'The map provider (Mapbox on a phone, OpenFreeMap in a browser) sees the area that you view. This app uses YouTube API Services, so YouTube sees the area and the words that you search, and the videos that you open or save. Both see your IP address. YouTube’s player may set cookies and show its own ads, under Google’s privacy policy. Place search happens on the device.',
  Ads: 'Where the Map shows an ad, it is personalised only if you allow that in Settings. An ad is never given a position.',
  Sharing:
    'A link or a file holds what you chose to share, and goes only where you send it. Notes go in a link only when you tick them. Anyone who has a Trail’s link can read it, and in a browser so can YouTube’s player.',
  'Deleting your data':
    '“Delete all my data”, in Settings, removes your Trails, notes, Recent, settings and cache. Map tiles and the player’s cookies go when you remove the app, or clear your browser’s data.',
};

const POLICIES = {
  'Google’s privacy policy': youtubeUrls.googlePrivacy,
  'YouTube’s Terms of Service': youtubeUrls.terms,
};

export function PrivacyPolicy(): ReactNode {
  return (
    <>
      {Object.entries(SECTIONS).map(([heading, body]) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" aria-level={2} variant="label">
            {heading}
          </Text>
          <Text color="quiet">{body}</Text>
        </View>
      ))}
      <ButtonRow>
        {Object.entries(POLICIES).map(([label, url]) => (
          <Button key={url} label={label} icon={ExternalLink} onPress={() => openOutside(url)} />
        ))}
      </ButtonRow>
    </>
  );
}

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy policy">
      <ScrollView contentContainerStyle={styles.page}>
        <PrivacyPolicy />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.lg, padding: space.lg },
  section: { gap: space.xs },
});
