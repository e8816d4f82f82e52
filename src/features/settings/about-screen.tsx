import Constants from 'expo-constants';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { routes } from '@/core/routes';
import { youtubeUrls } from '@/core/youtube-urls';
import { Icon } from '@/ui/icon';
import { openOutside } from '@/ui/open-outside';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SectionHeading } from '@/ui/section-heading';

import { CREDITS, type Credit } from './credits';

function LinkRow({ url, ...words }: Credit): ReactNode {
  if (!url) return <Row {...words} />;
  return (
    <Row
      {...words}
      trailing={<Icon of={ExternalLink} size={18} color="quiet" />}
      onPress={() => openOutside(url)}
    />
  );
}

export function AboutScreen(): ReactNode {
  const version = Constants.expoConfig?.version;
  return (
    <Screen title="About">
      <ScrollView>
        <Row title="Map Video Discovery" detail={version && `Version ${version}`} />
        <Row
          title="Privacy policy"
          trailing={<Icon of={ChevronRight} color="quiet" />}
          onPress={() => router.navigate(routes.privacy)}
        />
        <LinkRow title="YouTube’s Terms of Service" url={youtubeUrls.terms} />
        <SectionHeading>Credits</SectionHeading>
        {CREDITS.map((credit) => (
          <LinkRow key={credit.title} {...credit} />
        ))}
      </ScrollView>
    </Screen>
  );
}
