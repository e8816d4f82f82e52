import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { MapFocusSchema, type MapFocus } from '@/core/map-focus';
import { unpackParam } from '@/core/route-param';

/** Shows what another screen asks for, then clears the request so that it can be made again. */
export function useFocusParam(isReady: boolean, show: (focus: MapFocus) => void): void {
  const { focus: param } = useLocalSearchParams();
  const navigation = useNavigation<{ setParams: (params: { focus: undefined }) => void }>();

  const take = useEffectEvent(() => {
    const focus = unpackParam(MapFocusSchema, param);
    if (focus) show(focus);
    navigation.setParams({ focus: undefined });
  });

  useEffect(() => {
    if (isReady && param) take();
  }, [isReady, param]);
}
