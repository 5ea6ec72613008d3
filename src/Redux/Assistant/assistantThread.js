import {
  getAssistantMessages,
  postAssistantMessage,
  THREAD_PAGE_SIZE,
} from '../../API/assistant';
import {
  saveMemberValue,
  selectMemberValue,
} from '../MemberValues/memberValues';

const THREAD_KEY = 'assistantThread';
const NO_MESSAGES = [];

/** The newest page of the thread, newest first, which is kept on the phone for reading offline. */
export const selectRecentMessages = state =>
  selectMemberValue(state, THREAD_KEY) ?? NO_MESSAGES;

/** Returns the distinct messages of both lists, newest first. */
export const mergeMessages = (firstMessages, secondMessages) => {
  const messagesById = new Map(
    [...firstMessages, ...secondMessages].map(message => [message.id, message]),
  );
  return [...messagesById.values()].sort(
    (first, second) => second.threadIndex - first.threadIndex,
  );
};

/** Runs request(api) and stores getMessages(response), unless another member has signed in meanwhile. */
const requestMessages =
  (request, getMessages) =>
  async (dispatch, getState, { api }) => {
    const { account } = getState().session;
    const response = await request(api);
    if (getState().session.account === account) {
      const messages = mergeMessages(
        selectRecentMessages(getState()),
        getMessages(response),
      );
      await dispatch(
        saveMemberValue(THREAD_KEY, messages.slice(0, THREAD_PAGE_SIZE)),
      );
    }
    return response;
  };

/** Resolves with { items, nextCursor }. */
export const fetchThreadPage = cursor =>
  requestMessages(
    api => getAssistantMessages(api, cursor),
    page => page.items,
  );

/** Resolves with { reply, messages }. attachment is { contextType, contextId } or null. */
export const askAssistant = (message, attachment) =>
  requestMessages(
    api => postAssistantMessage(api, message, attachment),
    answer => answer.messages,
  );
