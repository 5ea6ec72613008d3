import { StyleSheet } from 'react-native';

import { Card } from '../../../Control';
import { SPACING } from '../../../Themes';

const FormCard = ({ children }) => <Card style={styles.card}>{children}</Card>;

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});

export default FormCard;
