import { View } from 'react-native';
import { joinLabel } from '../Core/text';
import { useIsLargeText, useIsNarrow } from '../Hooks';
import { createStyles, SPACING } from '../Themes';
import AppText from './AppText';
import Avatar from './Avatar';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A row of ListCard or GroupedList. trailing and value move below the title at
 * large text sizes, and a leading Avatar gives up its width to the text. label
 * defaults to the row's text as one sentence.
 */
const ListRow = ({
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  icon,
  leading,
  trailing,
  value,
  tone,
  hasChevron = false,
  stacksWhenNarrow = false,
  truncates = true,
  label,
  onPress,
  style,
  children,
  ...touchableProps
}) => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const isStacked = isLargeText || (isNarrow && stacksWhenNarrow);
  const numberOfLines = truncates && !isLargeText ? 2 : undefined;

  const content = (
    <>
      {!(isLargeText && leading?.type === Avatar) && leading}
      {icon && <Icon name={icon} size={24} color={tone ?? 'primary'} />}
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <View style={!isStacked && styles.text}>
          <AppText
            variant={titleVariant}
            color={tone}
            numberOfLines={numberOfLines}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={numberOfLines}
            >
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {Boolean(value) && (
          <AppText color="textMuted" style={!isStacked && styles.value}>
            {value}
          </AppText>
        )}
        {trailing && (
          <View style={isStacked ? styles.stackedTrailing : styles.trailing}>
            {trailing}
          </View>
        )}
      </View>
      {hasChevron && (
        <Icon name="chevron-right" size={22} color="textMuted" maxScale={1} />
      )}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      label={label ?? joinLabel(title, subtitle, value)}
      onPress={onPress}
      style={[styles.row, style]}
      pressedStyle={styles.pressed}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
};

const useStyles = createStyles(colors => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  pressed: { backgroundColor: colors.pressed },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  stackedBody: { flex: 1, gap: SPACING.xs },
  text: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
  trailing: { alignItems: 'flex-end', gap: 2 },
  stackedTrailing: { alignItems: 'flex-start', gap: SPACING.xs },
}));

export default ListRow;
