import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { announce } from '../Hooks';
import { useLeadingIconStyle } from '../Hooks/useLeadingIconStyle';
import { RADIUS, SPACING, TOUCH_TARGET, useColors } from '../Themes';
import AppText from './AppText';
import Icon from './Icon';
import { TONE_ICONS } from './toneIcons';
import Touchable from './Touchable';

/** An inline message. The danger tone is announced when it appears. Pass maxScale where it cannot scroll. */
const Notice = ({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  maxScale,
  style,
}) => {
  const backgroundColor = useColors()[`${tone}Surface`];
  const iconStyle = useLeadingIconStyle(maxScale);

  useEffect(() => {
    if (tone === 'danger') {
      announce([title, message].filter(Boolean).join(' '));
    }
  }, [tone, title, message]);

  return (
    <View style={[styles.notice, { backgroundColor }, style]}>
      <Icon name={icon} color={tone} style={iconStyle} />
      <View style={styles.body}>
        {Boolean(title) && (
          <AppText variant="labelStrong" color={tone} maxScale={maxScale}>
            {title}
          </AppText>
        )}
        <AppText
          role={tone === 'danger' ? 'alert' : undefined}
          variant="caption"
          maxScale={maxScale}
          color={tone}
        >
          {message}
        </AppText>
        {Boolean(actionLabel && onAction) && (
          <Touchable
            role="button"
            label={actionLabel}
            onPress={() => onAction()}
            style={styles.action}
          >
            <AppText
              variant="labelStrong"
              color={tone}
              maxScale={maxScale}
              style={styles.actionLabel}
            >
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
  },
  body: { flex: 1 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingVertical: SPACING.md,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});

export default Notice;
