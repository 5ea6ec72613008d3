import { createStyles, RADIUS, TOUCH_TARGET } from '../Themes';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  color = 'textMuted',
  size = 24,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();

  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} maxScale={1.25} />
    </Touchable>
  );
};

const useStyles = createStyles(() => ({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
}));

export default IconButton;
