import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { youtubeUrls } from '@/core/youtube-urls';
import { useServices } from '@/hooks/services';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Dialog } from '@/ui/dialog';
import { openOutside } from '@/ui/open-outside';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { showWriteFailure, ToastHost } from '@/ui/toast';

import { Backdrop } from './backdrop';
import { PrivacyPolicy } from './privacy-screen';
import { WelcomePicture } from './welcome-picture';

export function WelcomeScreen(): ReactNode {
  const { settings } = useServices();
  const [isReading, setIsReading] = useState(false);
  return (
    <Backdrop>
      <View style={styles.page}>
        <WelcomePicture />
        <View style={styles.group}>
          <Text variant="label" color="accent">
            Map Video Discovery
          </Text>
          <Text role="heading" variant="title">
            See a place before you go
          </Text>
          <Text color="quiet">
            Pan the map, watch what was filmed there, and keep the best in Trails. There is no
            account, and what you save stays on this device.
          </Text>
        </View>
        <View style={styles.group}>
          <Text variant="caption" color="quiet">
            Videos come from YouTube. By continuing you agree to our privacy policy and to YouTube’s
            terms.
          </Text>
          <Button
            label="Agree and continue"
            kind="primary"
            onPress={() => settings.update({ agreed: true }).catch(showWriteFailure)}
          />
          <ButtonRow>
            <Button
              label="Privacy policy"
              kind="plain"
              style={styles.link}
              onPress={() => setIsReading(true)}
            />
            <Button
              label="YouTube’s terms"
              kind="plain"
              style={styles.link}
              onPress={() => openOutside(youtubeUrls.terms)}
            />
          </ButtonRow>
        </View>
      </View>
      {/* The root's would cover the button. */}
      <View style={styles.toasts}>
        <ToastHost position="top" />
      </View>
      {isReading && (
        <Dialog title="Privacy policy" onClose={() => setIsReading(false)}>
          <PrivacyPolicy />
        </Dialog>
      )}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xl,
    paddingBottom: space.sm,
  },
  toasts: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  group: { gap: space.sm },
  link: { paddingHorizontal: 0 },
});
