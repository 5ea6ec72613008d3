import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Icon, IconButton, Touchable } from '../../../Control';
import { selectAttachmentLabel } from '../../../Redux/Assistant/assistantTargets';
import { createStyles, RADIUS, SPACING } from '../../../Themes';

const CHIP_HEIGHT = 32;
const HIT_SLOP = { top: 8, bottom: 8 };

const AttachmentChip = ({ attachment, onAttach, onDetach }) => {
  const styles = useStyles();
  const label = useSelector(
    state => attachment && selectAttachmentLabel(state, attachment),
  );

  return (
    <View style={styles.chip}>
      <Touchable
        role="button"
        label={
          label
            ? `${label}, change attachment`
            : 'Attach a job, client or invoice'
        }
        hitSlop={HIT_SLOP}
        onPress={onAttach}
        style={[styles.name, !label && styles.prompt]}
      >
        <Icon name="paperclip" size={16} color="info" />
        <AppText
          variant="chip"
          color="info"
          maxScale={1.5}
          numberOfLines={1}
          style={styles.label}
        >
          {label ?? 'Attach a job, client or invoice'}
        </AppText>
      </Touchable>
      {Boolean(label) && (
        <IconButton
          icon="close"
          label="Remove attachment"
          size={16}
          color="info"
          hitSlop={SPACING.sm}
          onPress={onDetach}
          style={styles.remove}
        />
      )}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  chip: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.infoSurface,
  },
  name: {
    minHeight: CHIP_HEIGHT,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 10,
  },
  prompt: { paddingRight: SPACING.md },
  label: { flexShrink: 1 },
  remove: { minWidth: CHIP_HEIGHT, minHeight: CHIP_HEIGHT },
}));

export default AttachmentChip;
