import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';

import { useServices } from '@/hooks/services';
import { useHiddenChannels } from '@/hooks/use-hidden-channels';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { SectionHeading } from '@/ui/section-heading';
import { showWriteFailure } from '@/ui/toast';

export function HiddenChannels(): ReactNode {
  const { hiddenChannels } = useServices();
  const channels = useHiddenChannels().data;
  if (!channels?.length) return null;
  return (
    <>
      <SectionHeading>Hidden channels</SectionHeading>
      {channels.map(({ channelId, title }) => (
        <Row
          key={channelId}
          icon={EyeOff}
          title={title ?? channelId}
          trailing={
            <Button
              label="Unhide"
              aria-label={`Unhide ${title ?? channelId}`}
              onPress={() => hiddenChannels.show(channelId).catch(showWriteFailure)}
            />
          }
        />
      ))}
    </>
  );
}
