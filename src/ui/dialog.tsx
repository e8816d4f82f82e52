import X from 'lucide-react-native/icons/x';
import { createContext, use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Text } from './text';
import { radius, size, space, themedStyles, useIsWide } from './theme';
import { ToastHost } from './toast';
import { useBrowserBack } from './use-browser-back';

/** The part of the window, from its top and left, that dialogs leave alone: YouTube's player is there. */
export const KeepClearContext = createContext({ top: 0, left: 0 });

interface DialogProps {
  title: string;
  onClose: () => void;
  /** For rows, which bring their own margins. */
  flush?: boolean;
  /** Stays in view while the body scrolls. */
  footer?: ReactNode;
  /** With `onHidden`, for a dialog that must be off screen before something else is presented. */
  visible?: boolean;
  onHidden?: () => void;
  children: ReactNode;
}

/** A sheet on a phone and a centred panel in a wide window. It is open for as long as it is mounted. */
export function Dialog({
  title,
  onClose,
  flush = false,
  footer,
  visible,
  onHidden,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const clear = use(KeepClearContext);
  const room = {
    marginTop: clear.top,
    marginLeft: clear.left,
    paddingTop: clear.top ? 0 : insets.top + space.lg,
  };
  // Only beside the player does it reach the screen's side, where a turned phone has its notch.
  const safeArea = { paddingBottom: insets.bottom, paddingRight: clear.left ? insets.right : 0 };
  // Never given back, or the rows would move under a finger when the toast goes.
  const [toastRoom, setToastRoom] = useState(0);
  const belowToast = { marginTop: toastRoom, marginBottom: isWide ? toastRoom : 0 };
  useBrowserBack(onClose);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      visible={visible}
      onDismiss={onHidden}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.window}>
        <View style={[styles.scrim, isWide && styles.centred, room]}>
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => {
              // Otherwise a browser clicks whatever the dialog was covering.
              event.preventDefault();
              onClose();
            }}
            style={StyleSheet.absoluteFill}
          />
          <View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, isWide && styles.panel, safeArea, belowToast]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton label="Close" icon={X} color="quiet" onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroller}
              contentContainerStyle={flush ? styles.flushBody : styles.body}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.body}>{footer}</View>}
          </View>
          {/* Inside the scrim, clear of the player. At its top, clear of the buttons. */}
          <View style={[styles.toasts, { top: room.paddingTop }]}>
            <ToastHost
              position="top"
              onRoomNeeded={(height) => setToastRoom(Math.max(toastRoom, height))}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1 },
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center', padding: space.lg },
  toasts: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.raised,
  },
  panel: { borderRadius: radius.sheet },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1, marginVertical: space.sm },
  scroller: { flexGrow: 0 },
  body: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
  flushBody: { paddingBottom: space.sm },
}));
