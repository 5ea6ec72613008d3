import { View } from 'react-native';
import { Icon } from '../../../Control';
import { createStyles } from '../../../Themes';

const BrandMark = ({ size }) => {
  const styles = useStyles();
  const tileSize = { width: size, height: size, borderRadius: size / 4 };

  return (
    <View style={[styles.tile, tileSize]}>
      <Icon name="van-utility" size={size * 0.66} color="header" maxScale={1} />
    </View>
  );
};

const useStyles = createStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onHeader,
  },
}));

export default BrandMark;
