import { useEffect, useState } from 'react';
import { Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much of the window the keyboard covers. In a browser it is 0: the window shrinks instead. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    const onShow = ({ endCoordinates }: KeyboardEvent): void => setHeight(endCoordinates.height);
    const subscriptions = [
      // Only iOS gives notice.
      Keyboard.addListener('keyboardWillShow', onShow),
      Keyboard.addListener('keyboardDidShow', onShow),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  // Android leaves out the navigation bar that the keyboard stands on.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height;
}
