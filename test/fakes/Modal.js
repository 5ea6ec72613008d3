import PresetModal from '@react-native/jest-preset/jest/mocks/Modal';

/** Adds the onDismiss call that iOS makes after `visible` turns false. */
export default class Modal extends PresetModal {
  componentDidUpdate(previousProps) {
    if (previousProps.visible && !this.props.visible) {
      this.props.onDismiss?.();
    }
  }
}
