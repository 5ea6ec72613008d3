import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppTextInput,
  Chip,
  ChipScroller,
  FieldBox,
  IconButton,
  Notice,
  useDiscardGuard,
} from '../../../Control';
import { validateLength } from '../../../Core/limits';
import { useBottomInset } from '../../../Hooks';
import { selectIsManager } from '../../../Redux/Records/recordSelectors';
import { selectIsOnline } from '../../../Redux/Sync/syncSelectors';
import { createStyles, SPACING, TOUCH_TARGET } from '../../../Themes';
import AttachmentChip from './AttachmentChip';

const MAX_MESSAGE_LENGTH = 4000;
// The composer does not scroll, and shares the screen with the keyboard.
const MAX_TEXT_SCALE = 1.5;
const UNAVAILABLE_MESSAGE = 'Assistant unavailable, try again.';

const FOLLOW_UP_PROMPT = 'Draft a follow-up message';
const REMINDER_PROMPT = 'Draft a payment reminder';
const LINE_ITEMS_PROMPT = 'Suggest line items';
const PROMPTS_BY_CONTEXT_TYPE = {
  job: [FOLLOW_UP_PROMPT, "Summarise this job's notes", LINE_ITEMS_PROMPT],
  client: [
    FOLLOW_UP_PROMPT,
    "Summarise this client's history",
    REMINDER_PROMPT,
  ],
  invoice: [REMINDER_PROMPT, FOLLOW_UP_PROMPT, LINE_ITEMS_PROMPT],
};

const listPrompts = (attachment, isManager) =>
  attachment
    ? PROMPTS_BY_CONTEXT_TYPE[attachment.contextType]
    : [
        "What's on today?",
        ...(isManager ? ["What's unpaid?"] : []),
        FOLLOW_UP_PROMPT,
      ];

/** Returns what the member can do about error, beyond trying again. */
const explainError = (error, isOnline) => {
  if (!isOnline) {
    return 'It needs a connection.';
  }
  if (error.code === 'not_found') {
    return "The attached record hasn't reached the server, or is no longer yours.";
  }
  return error.code === 'rate_limited' ? error.message : null;
};

/** onSend(text) rejects when no reply came; the text then stays available for Retry. */
const Composer = ({
  attachment,
  lastQuestion,
  isWaiting,
  onSend,
  onAttach,
  onDetach,
}) => {
  const styles = useStyles();
  const isManager = useSelector(selectIsManager);
  const isOnline = useSelector(selectIsOnline);
  const paddingBottom = useBottomInset() + SPACING.md;
  const [text, setText] = useState('');
  const [failure, setFailure] = useState(null);
  const lengthError = validateLength(text, MAX_MESSAGE_LENGTH);
  const canSend = text.trim() !== '' && !lengthError && !isWaiting;

  useDiscardGuard(text.trim() !== '');

  const isJustAsked = prompt =>
    prompt === lastQuestion?.content &&
    (lastQuestion.contextId ?? null) === (attachment?.contextId ?? null);
  const prompts = listPrompts(attachment, isManager).filter(
    prompt => !isJustAsked(prompt),
  );

  const send = async message => {
    setFailure(null);
    setText(current => (current.trim() === message ? '' : current));
    try {
      await onSend(message);
    } catch (error) {
      setText(current => current || message);
      setFailure({ message, explanation: explainError(error, isOnline) });
    }
  };

  return (
    <View>
      {failure && !lengthError && (
        <Notice
          tone="danger"
          title={failure.explanation && UNAVAILABLE_MESSAGE}
          message={failure.explanation ?? UNAVAILABLE_MESSAGE}
          actionLabel="Retry"
          onAction={() => send(failure.message)}
          maxScale={MAX_TEXT_SCALE}
          style={styles.notice}
        />
      )}
      {lengthError && (
        <Notice
          tone="danger"
          message={lengthError}
          maxScale={MAX_TEXT_SCALE}
          style={styles.notice}
        />
      )}
      {text === '' && !isWaiting && (
        <ChipScroller style={styles.prompts}>
          {prompts.map(prompt => (
            <Chip key={prompt} label={prompt} onPress={() => send(prompt)} />
          ))}
        </ChipScroller>
      )}
      <View style={[styles.toolbar, { paddingBottom }]}>
        <AttachmentChip
          attachment={attachment}
          onAttach={onAttach}
          onDetach={onDetach}
        />
        <View style={styles.inputRow}>
          <FieldBox style={styles.box}>
            <AppTextInput
              multiline
              rows={text === '' ? 1 : undefined}
              aria-label="Message"
              placeholder={
                attachment
                  ? `Ask about this ${attachment.contextType}`
                  : 'Ask about your day'
              }
              value={text}
              onChangeText={setText}
              maxScale={MAX_TEXT_SCALE}
              style={styles.input}
            />
          </FieldBox>
          <IconButton
            icon="arrow-up"
            label="Send"
            color={canSend ? 'onPrimary' : 'neutral'}
            disabled={!canSend}
            onPress={() => send(text.trim())}
            style={canSend ? styles.send : styles.disabledSend}
          />
        </View>
      </View>
    </View>
  );
};

const useStyles = createStyles(colors => ({
  notice: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
  prompts: { marginTop: 6, marginBottom: -6 },
  toolbar: {
    gap: SPACING.sm,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  box: { flex: 1, minHeight: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2 },
  input: { maxHeight: 120, paddingTop: 11, paddingBottom: 11 },
  send: { backgroundColor: colors.primary },
  disabledSend: { backgroundColor: colors.neutralSurface },
}));

export default Composer;
