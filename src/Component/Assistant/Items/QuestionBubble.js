import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../Control';
import { selectAttachmentLabel } from '../../../Redux/Assistant/assistantTargets';
import { SPACING } from '../../../Themes';
import Bubble from './Bubble';

const QuestionBubble = ({ message, showsAttachment }) => {
  const attachmentLabel = useSelector(
    state =>
      showsAttachment &&
      message.contextId &&
      selectAttachmentLabel(state, message),
  );

  return (
    <View style={styles.question}>
      {Boolean(attachmentLabel) && (
        <AppText variant="chip" color="textMuted" align="right">
          {attachmentLabel}
        </AppText>
      )}
      <Bubble
        isOwn
        accessible
        role="group"
        aria-label={`You: ${message.content}`}
      >
        <AppText selectable color="onPrimary">
          {message.content}
        </AppText>
      </Bubble>
    </View>
  );
};

const styles = StyleSheet.create({
  question: { gap: SPACING.xs },
});

export default memo(QuestionBubble);
