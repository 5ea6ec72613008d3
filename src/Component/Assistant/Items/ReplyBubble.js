import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  AppText,
  Button,
  Divider,
  IconButton,
  showErrorToast,
  showToast,
} from '../../../Control';
import { parseSuggestedLineItems } from '../../../Core/assistantReply';
import {
  getLineItemTarget,
  listTextTargets,
  selectAttachedRecords,
} from '../../../Redux/Assistant/assistantTargets';
import {
  selectIsManager,
  selectOrganisation,
} from '../../../Redux/Records/recordSelectors';
import { SPACING } from '../../../Themes';
import { copyText } from '../../../Utils/copyText';
import { sendEmail, sendText } from '../../../Utils/links';
import Bubble from './Bubble';
import SuggestedLine from './SuggestedLine';

const ReplyAction = props => <Button variant="text" size="small" {...props} />;

const TextActions = ({ text, records, onOpenMenu }) => {
  const dispatch = useDispatch();
  const organisation = useSelector(selectOrganisation);
  const [defaultTarget, ...otherTargets] = listTextTargets(
    records,
    useSelector(selectIsManager),
  );
  const { client } = records;
  const isInserted = defaultTarget?.containsText(text);

  const insertInto = target =>
    dispatch(target.insertText(text)).then(
      () => showToast({ message: `Added to ${target.name}.` }),
      showErrorToast,
    );

  const menuItems = [
    client?.phone && {
      icon: 'message-text-outline',
      label: `Text ${client.name}`,
      onPress: () => sendText(client.phone, text),
    },
    client?.email && {
      icon: 'email-outline',
      label: `Email ${client.name}`,
      onPress: () =>
        sendEmail(client.email, { subject: organisation.name, body: text }),
    },
    ...otherTargets
      .filter(target => !target.containsText(text))
      .map(target => ({
        icon: 'text-box-plus-outline',
        label: `Add to ${target.name}`,
        onPress: () => insertInto(target),
      })),
  ].filter(Boolean);

  return (
    <>
      {defaultTarget && (
        <ReplyAction
          icon={isInserted ? 'check' : 'note-plus-outline'}
          label={isInserted ? 'Inserted' : 'Insert'}
          aria-label={`${isInserted ? 'Inserted' : 'Insert'} into ${defaultTarget.name}`}
          disabled={isInserted}
          onPress={() => insertInto(defaultTarget)}
        />
      )}
      {menuItems.length > 0 && (
        <IconButton
          icon="dots-horizontal"
          label="More ways to use this reply"
          color="primary"
          onPress={() => onOpenMenu(menuItems)}
          style={styles.menuButton}
        />
      )}
    </>
  );
};

/** A reply acts on the record that it was written about; one written about none acts on currentAttachment. */
const ReplyBubble = ({
  message,
  currentAttachment,
  onOpenMenu,
  onReviewLines,
}) => {
  const organisation = useSelector(selectOrganisation);
  const attachment = message.contextId ? message : currentAttachment;
  const records = useSelector(
    state => selectAttachedRecords(state, attachment),
    shallowEqual,
  );
  const suggestion = useMemo(
    () => parseSuggestedLineItems(message.content, organisation),
    [message.content, organisation],
  );
  const lineItemTarget = suggestion && getLineItemTarget(records);
  const text = suggestion ? suggestion.text : message.content;

  return (
    <Bubble style={[styles.bubble, suggestion && styles.wideBubble]}>
      <View style={styles.content}>
        {Boolean(text) && <AppText selectable>{text}</AppText>}
        {suggestion?.lineItems.map((lineItem, index) => (
          <SuggestedLine key={index} lineItem={lineItem} />
        ))}
      </View>
      <Divider />
      <View style={styles.actions}>
        <ReplyAction
          icon="content-copy"
          label="Copy"
          onPress={() => copyText(message.content)}
        />
        {lineItemTarget ? (
          <ReplyAction
            icon="playlist-plus"
            label="Review and add"
            onPress={() =>
              onReviewLines({
                lineItems: suggestion.lineItems,
                target: lineItemTarget,
              })
            }
          />
        ) : (
          <TextActions
            text={message.content}
            records={records}
            onOpenMenu={onOpenMenu}
          />
        )}
      </View>
    </Bubble>
  );
};

const styles = StyleSheet.create({
  bubble: { paddingBottom: 0 },
  wideBubble: { width: '90%' },
  content: { gap: SPACING.sm, paddingBottom: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginLeft: -SPACING.xs,
  },
  menuButton: { marginLeft: 'auto', marginRight: -SPACING.sm },
});

export default memo(ReplyBubble);
