import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { memo } from 'react';
import { useTextScale } from '../Hooks';
import { useColors } from '../Themes';

/** A decorative icon that grows with the text, up to maxScale. color is a palette key. */
const Icon = ({ name, size = 20, color = 'text', maxScale = 1.5, style }) => {
  const colors = useColors();
  const scale = Math.max(1, Math.min(useTextScale(), maxScale));

  return (
    <MaterialDesignIcons
      name={name}
      size={Math.round(size * scale)}
      color={colors[color]}
      style={style}
      aria-hidden
    />
  );
};

export default memo(Icon);
