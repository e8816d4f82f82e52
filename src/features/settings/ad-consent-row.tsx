import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactNode } from 'react';

import type { AppSettings } from '@/core/settings';
import { useServices } from '@/hooks/services';
import { useSettings } from '@/hooks/use-settings';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Dialog } from '@/ui/dialog';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { showWriteFailure } from '@/ui/toast';

type Consent = AppSettings['adConsent'];

const STATUS: Record<Consent, string> = {
  unknown: 'Off until you allow them',
  granted: 'Allowed',
  denied: 'Not allowed',
};

export function AdConsentRow(): ReactNode {
  const { settings } = useServices();
  const { adConsent } = useSettings();
  const [isAsking, setIsAsking] = useState(false);

  function answer(consent: Consent): void {
    setIsAsking(false);
    settings.update({ adConsent: consent }).catch(showWriteFailure);
  }

  return (
    <>
      <Row
        icon={Megaphone}
        title="Personalised ads"
        detail={STATUS[adConsent]}
        trailing={
          <Button label="Change" aria-label="Change ad consent" onPress={() => setIsAsking(true)} />
        }
      />
      {isAsking && (
        <Dialog title="Allow personalised ads?" onClose={() => setIsAsking(false)}>
          <Text color="quiet">
            The Map may show one small banner. If you allow it, the ad network may choose that
            banner from what it knows of you. It is never given a position.
          </Text>
          <ButtonRow>
            <Button label="Don’t allow" onPress={() => answer('denied')} />
            <Button label="Allow" onPress={() => answer('granted')} />
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
}
