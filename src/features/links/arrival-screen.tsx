import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';

import { parseAddress, parseInput } from '@/core/links/parse-input';
import { unpackParam } from '@/core/route-param';
import { useServices } from '@/hooks/services';

import { OpenLink } from './open-link';
import { ArrivalSchema, forgetArrival } from './system-link';

/** Reads what `redirectSystemPath` sealed. Like any screen, it waits for the agreement. */
export function ArrivalScreen(): ReactNode {
  const { webUrl } = useServices();
  const { arrival: sealed } = useLocalSearchParams();
  const link = useMemo(() => {
    const arrival = unpackParam(ArrivalSchema, sealed) ?? { text: '' };
    return 'text' in arrival
      ? parseInput(arrival.text, webUrl)
      : parseAddress(arrival.address, webUrl);
  }, [sealed, webUrl]);
  useEffect(forgetArrival, []);
  return <OpenLink link={link} />;
}
