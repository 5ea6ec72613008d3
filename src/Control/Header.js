import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, SPACING, TOUCH_TARGET } from '../Themes';
import AppText from './AppText';
import IconButton from './IconButton';
import MenuSheet from './Sheet/MenuSheet';

/** The compact header of a pushed screen. menuItems are those of MenuSheet. */
const Header = ({ title, actions, menuItems = [], children }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View style={[styles.header, { paddingTop }]}>
      <View style={styles.bar}>
        <View style={styles.side}>
          <IconButton
            icon="chevron-left"
            label="Back"
            size={28}
            color="onHeader"
            onPress={() => navigation.goBack()}
          />
        </View>
        <AppText
          role="heading"
          variant="headline"
          color="onHeader"
          align="center"
          maxScale={1.5}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={[styles.side, styles.actions]}>
          {actions}
          {menuItems.some(Boolean) && (
            <IconButton
              icon="dots-vertical"
              label="More actions"
              color="onHeader"
              onPress={() => setIsMenuOpen(true)}
            />
          )}
        </View>
      </View>
      {children && <View style={styles.extension}>{children}</View>}
      {isMenuOpen && (
        <MenuSheet
          title={title}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  header: { backgroundColor: colors.header },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
  },
  actions: { justifyContent: 'flex-end' },
  title: { maxWidth: '62%', flexShrink: 1, paddingVertical: SPACING.xs },
  extension: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
}));

export default Header;
