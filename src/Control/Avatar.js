import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../Themes';
import AppText from './AppText';
import Icon from './Icon';

const NAME_TONES = ['info', 'success', 'warning', 'neutral'];

const getInitials = name => {
  const words = name.normalize('NFC').match(/[\p{L}\p{N}]\S*/gu) ?? [];
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map(([initial]) => initial.toUpperCase()).join('');
};

const getNameTone = name => {
  const checksum = [...name].reduce(
    (sum, char) => sum + char.codePointAt(0),
    0,
  );
  return NAME_TONES[checksum % NAME_TONES.length];
};

/** Shows icon, or the initials of name in a tone that is stable for that name. */
const Avatar = ({ name = '', icon, tone = getNameTone(name), size = 40 }) => {
  const colors = useColors();
  const initials = icon ? '' : getInitials(name);
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[`${tone}Surface`],
  };

  return (
    <View aria-hidden style={[styles.avatar, circleStyle]}>
      {initials ? (
        <AppText
          variant={size > 48 ? 'subtitle' : 'bodyStrong'}
          color={tone}
          maxScale={1}
        >
          {initials}
        </AppText>
      ) : (
        <Icon
          name={icon ?? 'account'}
          size={size / 2}
          color={tone}
          maxScale={1}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});

export default memo(Avatar);
