import { useState } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * Renders children({ isModal, onClose }), which are props for an ActionSheet, and
 * calls onClose once the native modal is gone.
 *
 * iOS drops a modal, camera or share sheet that is presented while another modal
 * is being dismissed. Only Modal's onDismiss reports the end of a dismissal, and
 * ActionSheet does not expose it, so on iOS the Modal is rendered here.
 */
const SheetModal = ({ onClose, children }) => {
  const [isVisible, setIsVisible] = useState(true);

  if (Platform.OS !== 'ios') {
    return children({ isModal: true, onClose });
  }
  return (
    <Modal
      transparent
      visible={isVisible}
      supportedOrientations={ORIENTATIONS}
      onDismiss={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        {children({ isModal: false, onClose: () => setIsVisible(false) })}
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default SheetModal;
