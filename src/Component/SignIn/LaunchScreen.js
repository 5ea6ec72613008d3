import { View } from 'react-native';
import { createStyles } from '../../Themes';
import BrandMark from './Page/BrandMark';

/** Continues the native launch screen while the cache is read. */
const LaunchScreen = () => {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Tallyvan"
      style={styles.screen}
    >
      <BrandMark size={96} />
    </View>
  );
};

const useStyles = createStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));

export default LaunchScreen;
