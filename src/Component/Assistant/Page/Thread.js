import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';
import { AppText, Avatar, Button } from '../../../Control';
import { formatRelativeDay } from '../../../Core/dateFormat';
import { getDay } from '../../../Core/dates';
import { useBottomInset } from '../../../Hooks';
import { useTimeZone, useToday } from '../../../Hooks/useToday';
import { SPACING } from '../../../Themes';
import QuestionBubble from '../Items/QuestionBubble';
import ReplyBubble from '../Items/ReplyBubble';
import TypingBubble from '../Items/TypingBubble';

disableMaintenanceNotice();

const CHAT_USER = { _id: 'user' };

/** The list passes the style that undoes its inversion. */
const Introduction = ({ style }) => (
  <View style={[styles.introduction, style]}>
    <Avatar icon="creation-outline" tone="info" size={88} />
    <AppText role="heading" aria-level={2} variant="subtitle" align="center">
      What can I write for you?
    </AppText>
    <AppText color="textMuted" align="center">
      I draft messages, summarise notes and suggest line items. You decide what
      is saved or sent.
    </AppText>
  </View>
);

const Thread = ({
  thread,
  attachment,
  composer,
  onOpenMenu,
  onReviewLines,
}) => {
  const {
    messages,
    pendingQuestion,
    pageStatus,
    hasEarlierPage,
    fetchEarlierPage,
  } = thread;
  const listRef = useRef(null);
  const timeZone = useTimeZone();
  const today = useToday();
  const bottomInset = useBottomInset();

  // Without createdAt the library draws no day separators, which would use the phone's time zone.
  const chatMessages = useMemo(
    () =>
      (pendingQuestion ? [pendingQuestion, ...messages] : messages).map(
        message => ({
          _id: message.id,
          user: { _id: message.role },
          text: message.content,
          day: getDay(message.createdAt, timeZone),
          message,
        }),
      ),
    [messages, pendingQuestion, timeZone],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pendingQuestion]);

  const renderMessage = ({
    currentMessage: { message, day },
    previousMessage,
  }) => (
    <View style={styles.message}>
      {day !== previousMessage.day && (
        <AppText variant="chip" color="textMuted" align="center">
          {formatRelativeDay(day, today)}
        </AppText>
      )}
      {message.role === 'user' ? (
        <QuestionBubble
          message={message}
          showsAttachment={message.contextId !== attachment?.contextId}
        />
      ) : (
        <ReplyBubble
          message={message}
          currentAttachment={attachment}
          onOpenMenu={onOpenMenu}
          onReviewLines={onReviewLines}
        />
      )}
    </View>
  );

  const renderLoadEarlier = () => (
    <Button
      variant="text"
      size="small"
      label={
        pageStatus === 'failed'
          ? "Couldn't load earlier messages. Retry"
          : 'Show earlier messages'
      }
      loading={pageStatus === 'loading'}
      onPress={fetchEarlierPage}
    />
  );

  return (
    <GiftedChat
      messages={chatMessages}
      user={CHAT_USER}
      messagesContainerRef={listRef}
      renderMessage={renderMessage}
      renderTypingIndicator={() =>
        pendingQuestion && <TypingBubble style={styles.message} />
      }
      renderLoadEarlier={renderLoadEarlier}
      renderInputToolbar={() => composer}
      loadEarlierMessagesProps={{ isAvailable: hasEarlierPage }}
      listProps={{
        ListEmptyComponent: <Introduction />,
        contentContainerStyle: styles.content,
      }}
      isDayAnimationEnabled={false}
      disableKeyboardProvider
      keyboardAvoidingViewProps={{
        behavior: 'padding',
        automaticOffset: true,
        keyboardVerticalOffset: -bottomInset,
      }}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.md },
  message: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
});

export default Thread;
