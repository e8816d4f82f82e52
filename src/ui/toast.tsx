import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { messageFor } from '@/core/refusal';

import { Text } from './text';
import { radius, size, space, themedStyles } from './theme';
import { Touchable } from './touchable';

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

const VISIBLE_MS = { plain: 4000, withAction: 8000 };
const ABOVE_TAB_BAR = 72;

/** Kept so that a toast outlives the dialog it was raised in, and waits for a host at launch. */
let latest: { content: ToastContent; shown: boolean } | null = null;

function present(): void {
  const toast = latest;
  if (!toast) return;
  Toast.show({
    props: toast.content,
    visibilityTime: toast.content.action ? VISIBLE_MS.withAction : VISIBLE_MS.plain,
    onShow: () => (toast.shown = true),
    onHide: () => latest === toast && (latest = null),
  });
}

export function showToast(message: string, action?: ToastContent['action']): void {
  latest = { content: { message, action }, shown: false };
  present();
  // A phone's keyboard would hide it, and above the keyboard it could cover the player.
  if (Platform.OS !== 'web') Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(message);
}

export const WRITE_FAILED = "Couldn't save that, so nothing changed. Is the device's storage full?";

export function showWriteFailure(error: unknown): void {
  showToast(messageFor(error, WRITE_FAILED));
}

export function offerUndo(message: string, undo: () => Promise<unknown>): void {
  showToast(message, { label: 'Undo', onPress: () => void undo().catch(showWriteFailure) });
}

function ToastCard({ isVisible, hide, props }: ToastConfigParams<ToastContent>): ReactNode {
  const styles = useStyles();
  const { message, action } = props;
  if (!isVisible) return null;
  return (
    // A browser has no announcement call, and reads out alerts instead.
    <View role={Platform.OS === 'web' ? 'alert' : undefined} style={styles.toast}>
      <Text color="ground" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="label" color="ground" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const CONFIG: ToastConfig = { message: (params) => <ToastCard {...params} /> };

/** One at the root, and one in each native modal, which would otherwise hide the root's. */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!latest?.shown) present();
    return present;
  }, []);
  return (
    <Toast
      config={CONFIG}
      type="message"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={bottom + ABOVE_TAB_BAR}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    maxWidth: size.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
  },
  message: { flexShrink: 1, paddingVertical: space.md },
  action: { justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
