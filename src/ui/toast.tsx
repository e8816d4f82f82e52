import { useEffect, useId, useSyncExternalStore, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastPosition } from 'react-native-toast-message';

import { messageFor } from '@/core/refusal';
import { createSignal, type Unsubscribe } from '@/core/signal';

import { Text } from './text';
import { MODEST_GROWTH, radius, size, space, themedStyles } from './theme';
import { Touchable } from './touchable';
import { useUndoKey } from './use-undo-key';

interface ToastContent {
  message: string;
  onUndo?: () => void;
}

interface TimedToast {
  content: ToastContent;
  endsAt?: number;
}

const VISIBLE_MS = { plain: 4000, withUndo: 8000 };
const ABOVE_TAB_BAR = 72;
const TOP_MARGIN = space.sm;
const AT_ONCE = { type: 'timing', duration: 0 } as const;

/** Tells of a change to `latest` or to `hosts`. */
const changed = createSignal();

/** Kept so that a toast can pass from host to host, and wait for one at launch. */
let latest: TimedToast | null = null;

function setLatest(toast: TimedToast | null): void {
  latest = toast;
  changed.emit();
}

/** In the order of mounting. */
let hosts: string[] = [];

function addHost(id: string): Unsubscribe {
  hosts.push(id);
  changed.emit();
  return () => {
    hosts = hosts.filter((other) => other !== id);
    changed.emit();
  };
}

/** The clock is ours, since the library's would also hide a toast that came just before it ran out. */
function present(toast: TimedToast): Unsubscribe {
  const now = performance.now();
  toast.endsAt ??= now + (toast.content.onUndo ? VISIBLE_MS.withUndo : VISIBLE_MS.plain);
  Toast.show({
    props: toast.content,
    autoHide: false,
    onHide: () => latest === toast && setLatest(null),
  });
  const timer = setTimeout(() => {
    if (latest !== toast) return;
    setLatest(null);
    Toast.hide();
  }, toast.endsAt - now);
  return () => clearTimeout(timer);
}

function show(content: ToastContent): void {
  setLatest({ content });
  // A phone's keyboard would hide it, and above the keyboard it could cover the player.
  if (Platform.OS !== 'web') Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function showToast(message: string): void {
  show({ message });
}

export const WRITE_FAILED = "Couldn't save that, so nothing changed. Is the device's storage full?";

export function showWriteFailure(error: unknown): void {
  showToast(messageFor(error, WRITE_FAILED));
}

export function offerUndo(message: string, undo: () => Promise<unknown>): void {
  show({ message, onUndo: () => void undo().catch(showWriteFailure) });
}

interface ToastHostProps {
  position?: ToastPosition;
  /** Hears how much room each toast takes from the top, its margins included. */
  onRoomNeeded?: (height: number) => void;
}

type ToastCardProps = ToastConfigParams<ToastContent> & Pick<ToastHostProps, 'onRoomNeeded'>;

function ToastCard({ isVisible, hide, props, onRoomNeeded }: ToastCardProps): ReactNode {
  const styles = useStyles();
  const { message, onUndo } = props;
  function undo(): void {
    hide();
    onUndo?.();
  }
  useUndoKey(isVisible && onUndo ? undo : undefined);
  if (!isVisible) return null;
  return (
    // A browser has no announcement call, and reads out alerts instead.
    <View
      role={Platform.OS === 'web' ? 'alert' : undefined}
      onLayout={({ nativeEvent }) => onRoomNeeded?.(nativeEvent.layout.height + 2 * TOP_MARGIN)}
      style={styles.toast}
    >
      <Text color="ground" maxFontSizeMultiplier={MODEST_GROWTH} style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable onPress={undo} style={styles.action}>
          <Text
            variant="label"
            color="ground"
            maxFontSizeMultiplier={MODEST_GROWTH}
            style={styles.actionLabel}
          >
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** The root has one, as do dialogs and the player's screen. Only the newest shows toasts. */
export function ToastHost({ position = 'bottom', onRoomNeeded }: ToastHostProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const reducesMotion = useReducedMotion();
  const id = useId();
  const isNewest = useSyncExternalStore(changed.subscribe, () => hosts.at(-1) === id);
  const toast = useSyncExternalStore(changed.subscribe, () => latest);
  useEffect(() => addHost(id), [id]);
  useEffect(() => (isNewest && toast ? present(toast) : undefined), [isNewest, toast]);

  if (!isNewest) return null;
  return (
    <Toast
      config={{ message: (params) => <ToastCard {...params} onRoomNeeded={onRoomNeeded} /> }}
      type="message"
      position={position}
      topOffset={TOP_MARGIN}
      bottomOffset={bottom + ABOVE_TAB_BAR}
      animationConfig={reducesMotion ? AT_ONCE : undefined}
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
