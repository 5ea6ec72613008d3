import { StyleSheet } from 'react-native';
import { SPACING } from '../../Themes';
import Card from '../Card';

/** A Card with the spacing of form fields. */
const FormCard = ({ children }) => <Card style={styles.card}>{children}</Card>;

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});

export default FormCard;
