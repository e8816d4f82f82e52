import { applicationId } from 'expo-application';
import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import * as v from 'valibot';

import { embedUrl, FRAME_ATTRIBUTES } from '@/platform/embed';
import { useEmbedEvents } from '@/platform/use-embed-events';
import type { PlayerProps } from '@/ports/player';

import { playerCommands, playerPage } from './player-page';

/** How YouTube knows the app. With no origin it gives error 153, and with its own 152. */
const ORIGIN = `https://${applicationId}`.toLowerCase();

/** Any frame in the page can post a message, an ad's too. */
const PostedMessage = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('name', [
    v.object({ name: v.picklist(['ready', 'failed']) }),
    v.object({ name: v.picklist(['state', 'error', 'time']), value: v.number() }),
  ]),
);

function openOutside(url: string): void {
  // A phone with no browser has nowhere to show it.
  if (url.startsWith('https://')) Linking.openURL(url).catch(() => undefined);
}

/** Only our page and the frames inside it load here. iOS asks about those frames too. */
function routeRequest({ url, isTopFrame }: { url: string; isTopFrame?: boolean }): boolean {
  const loadsHere = isTopFrame === false || ['about:blank', ORIGIN, `${ORIGIN}/`].includes(url);
  if (!loadsHere) openOutside(url);
  return loadsHere;
}

export function PhonePlayer({ ref, onEvent, ...playback }: PlayerProps): ReactElement {
  const url = embedUrl(playback, ORIGIN);
  const source = useMemo(() => ({ html: playerPage(url), baseUrl: ORIGIN }), [url]);
  const webView = useRef<WebView>(null);

  const pause = (): void => webView.current?.injectJavaScript(playerCommands.pause);
  const receive = useEmbedEvents(url, { onEvent, pause });
  useImperativeHandle(ref, () => ({
    seekTo: (seconds) => webView.current?.injectJavaScript(playerCommands.seekTo(seconds)),
  }));

  const onFailure = (): void => receive({ name: 'failed' });
  const onMessage = ({ nativeEvent }: WebViewMessageEvent): void => {
    const message = v.safeParse(PostedMessage, nativeEvent.data);
    if (message.success) receive(message.output);
  };

  return (
    <WebView
      // A new view for each video, so that a late message from the last is never taken for its own.
      key={url}
      ref={webView}
      source={source}
      accessibilityLabel={FRAME_ATTRIBUTES.title}
      containerStyle={StyleSheet.absoluteFill}
      style={styles.page}
      scrollEnabled={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      // The WebView hands whatever is not on this list to the system, in any scheme, unasked.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={routeRequest}
      onOpenWindow={({ nativeEvent }) => openOutside(nativeEvent.targetUrl)}
      onMessage={onMessage}
      onError={onFailure}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'black' } });
