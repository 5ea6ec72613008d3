import { Touchable } from '../../../Control';
import { formatMinuteOfDay } from '../../../Core/dateFormat';
import { createStyles, RADIUS } from '../../../Themes';

const FreeSlot = ({ startMinute, frame, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={`New job at ${formatMinuteOfDay(startMinute)}`}
      onPress={onPress}
      style={[styles.slot, frame]}
      pressedStyle={styles.pressed}
    />
  );
};

const useStyles = createStyles(colors => ({
  slot: { position: 'absolute', borderRadius: RADIUS.field },
  pressed: { backgroundColor: colors.infoSurface },
}));

export default FreeSlot;
