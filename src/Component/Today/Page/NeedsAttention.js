import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { Avatar, Icon, ListCard, ListRow } from '../../../Control';
import { useIsLargeText } from '../../../Hooks';
import { useToday } from '../../../Hooks/useToday';
import { selectAttentionCounts } from '../../../Redux/Jobs/attentionSelectors';
import { SPACING } from '../../../Themes';
import { ATTENTION_KINDS } from '../attentionKinds';

/** One row until it is expanded, so that the day's jobs stay on the first screen. */
const NeedsAttention = () => {
  const navigation = useNavigation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const counts = useSelector(
    state => selectAttentionCounts(state, today),
    shallowEqual,
  );
  const items = ATTENTION_KINDS.filter(({ key }) => counts[key] > 0).map(
    kind => ({ ...kind, text: kind.describe(counts[kind.key]) }),
  );

  if (items.length === 0) {
    return null;
  }
  const preview =
    items.length > 1
      ? `${items[0].text} and ${items.length - 1} more`
      : items[0].text;

  return (
    <ListCard style={styles.card}>
      <ListRow
        leading={<Avatar icon="bell-alert-outline" tone="warning" size={36} />}
        title="Needs attention"
        subtitle={isExpanded ? undefined : preview}
        trailing={
          !isLargeText && (
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={22}
              color="textMuted"
            />
          )
        }
        hasChevron={isLargeText && !isExpanded}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        items.map(({ key, icon, tone, text, route }) => (
          <ListRow
            key={key}
            leading={
              <Icon name={icon} color={tone} size={22} style={styles.icon} />
            }
            title={text}
            titleVariant="body"
            hasChevron
            onPress={() => navigation.navigate(...route)}
          />
        ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  icon: { minWidth: 36, textAlign: 'center' },
});

export default NeedsAttention;
