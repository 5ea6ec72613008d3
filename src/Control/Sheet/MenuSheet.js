import { StyleSheet } from 'react-native';
import { SPACING } from '../../Themes';
import ListRow from '../ListRow';
import SheetFrame from './SheetFrame';
import { useSheetAction } from './useSheetAction';

/**
 * items is [{ icon, label, description?, destructive?, onPress }]; falsy entries
 * are skipped. onPress runs after the sheet has closed.
 */
const MenuSheet = ({ title, subtitle, items, onClose }) => {
  const { closeWithAction, frameProps } = useSheetAction(onClose);

  return (
    <SheetFrame
      title={title}
      subtitle={subtitle}
      contentStyle={styles.content}
      {...frameProps}
    >
      {items.filter(Boolean).map(item => (
        <ListRow
          key={item.key ?? item.label}
          icon={item.icon}
          title={item.label}
          titleVariant="body"
          subtitle={item.description}
          tone={item.destructive ? 'danger' : undefined}
          onPress={() => closeWithAction(item.onPress)}
        />
      ))}
    </SheetFrame>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: 0,
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: SPACING.md,
  },
});

export default MenuSheet;
