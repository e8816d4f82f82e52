import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { routes } from '@/core/routes';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SectionHeading } from '@/ui/section-heading';

import { AdConsentRow } from './ad-consent-row';
import { DataRows } from './data-rows';
import { HiddenChannels } from './hidden-channels';
import { LocationRow } from './location-row';

export function SettingsScreen(): ReactNode {
  return (
    <Screen tab title="Settings">
      <ScrollView>
        <SectionHeading>Privacy</SectionHeading>
        <LocationRow />
        <AdConsentRow />
        <HiddenChannels />
        <SectionHeading>Your data</SectionHeading>
        <DataRows />
        <SectionHeading>This app</SectionHeading>
        <Row
          icon={Info}
          title="About"
          detail="Version, credits, privacy and terms"
          trailing={<Icon of={ChevronRight} color="quiet" />}
          onPress={() => router.navigate(routes.about)}
        />
      </ScrollView>
    </Screen>
  );
}
