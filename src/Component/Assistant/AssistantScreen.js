import { useState } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState, Header, MenuSheet, Screen } from '../../Control';
import {
  selectIsManager,
  selectServices,
} from '../../Redux/Records/recordSelectors';
import AttachmentSheet from './Page/AttachmentSheet';
import Composer from './Page/Composer';
import SuggestedLinesSheet from './Page/SuggestedLinesSheet';
import Thread from './Page/Thread';
import { useAssistantThread } from './useAssistantThread';

const Conversation = ({ initialAttachment }) => {
  const thread = useAssistantThread();
  const [attachment, setAttachment] = useState(initialAttachment);
  const [isAttaching, setIsAttaching] = useState(false);
  // Sheets are mounted here, because the chat list gives its rows other safe-area insets.
  const [menuItems, setMenuItems] = useState(null);
  const [suggestion, setSuggestion] = useState(null);

  const attachRecord = nextAttachment => {
    setAttachment(nextAttachment);
    setIsAttaching(false);
  };

  return (
    <>
      <Thread
        thread={thread}
        attachment={attachment}
        onOpenMenu={setMenuItems}
        onReviewLines={setSuggestion}
        composer={
          <Composer
            attachment={attachment}
            lastQuestion={thread.messages.find(
              message => message.role === 'user',
            )}
            isWaiting={Boolean(thread.pendingQuestion)}
            onSend={text => thread.askQuestion(text, attachment)}
            onAttach={() => setIsAttaching(true)}
            onDetach={() => setAttachment(null)}
          />
        }
      />
      {isAttaching && (
        <AttachmentSheet
          onSelect={attachRecord}
          onClose={() => setIsAttaching(false)}
        />
      )}
      {menuItems && (
        <MenuSheet
          title="Use this reply"
          items={menuItems}
          onClose={() => setMenuItems(null)}
        />
      )}
      {suggestion && (
        <SuggestedLinesSheet
          {...suggestion}
          onClose={() => setSuggestion(null)}
        />
      )}
    </>
  );
};

const NotConfigured = () => (
  <EmptyState
    icon="power-plug-off-outline"
    title="The assistant isn't connected yet."
    message={
      useSelector(selectIsManager)
        ? "Ask whoever runs your Tallyvan server to connect a chat model. The steps are on the Assistant page of Tallyvan's manual."
        : 'Ask your administrator to connect it.'
    }
  />
);

const AssistantScreen = ({ route }) => {
  const { contextType, contextId } = route.params ?? {};
  const isConfigured = useSelector(selectServices).assistant;

  return (
    <Screen header={<Header title="Assistant" />} scrollable={false}>
      {isConfigured ? (
        <Conversation
          initialAttachment={contextId ? { contextType, contextId } : null}
        />
      ) : (
        <NotConfigured />
      )}
    </Screen>
  );
};

export default AssistantScreen;
