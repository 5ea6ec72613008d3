import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with a role, a label and pressed feedback. */
const Touchable = ({
  label,
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    aria-label={label}
    style={({ pressed }) => [style, pressed && pressedStyle]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});

export default Touchable;
