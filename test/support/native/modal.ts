import type { ComponentClass } from 'react';
import type { ModalProps } from 'react-native';

const { default: PresetModal } = jest.requireActual<{ default: ComponentClass<ModalProps> }>(
  '@react-native/jest-preset/jest/mocks/Modal',
);

/** iOS says when a modal has left the screen, and a menu waits for that. Android never does. */
export default class Modal extends PresetModal {
  override componentDidUpdate(before: ModalProps) {
    const hasLeft = before.visible !== false && this.props.visible === false;
    if (hasLeft && process.env.EXPO_OS === 'ios') this.props.onDismiss?.();
  }
}
