import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../Themes';
import AppText from '../AppText';
import Button from '../Button';
import SheetFrame from './SheetFrame';
import { useSheetAction } from './useSheetAction';

const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  onResult,
  onClose,
}) => {
  const cancel = () => onResult(false);
  const { closeWithAction, frameProps } = useSheetAction(onClose, cancel);

  return (
    <SheetFrame title={title} contentStyle={styles.content} {...frameProps}>
      {Boolean(message) && <AppText color="textMuted">{message}</AppText>}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          onPress={() => closeWithAction(() => onResult(true))}
        />
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={() => closeWithAction(cancel)}
        />
      </View>
    </SheetFrame>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  buttons: { gap: SPACING.sm, paddingTop: SPACING.xs },
});

export default ConfirmSheet;
