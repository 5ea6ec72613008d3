import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { announce } from '../../Hooks';
import {
  askAssistant,
  fetchThreadPage,
  mergeMessages,
  selectRecentMessages,
} from '../../Redux/Assistant/assistantThread';
import { selectIsOnline } from '../../Redux/Sync/syncSelectors';

/** The member's thread, newest first: the stored page at once, and the server's pages as they arrive. */
export const useAssistantThread = () => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const recentMessages = useSelector(selectRecentMessages);
  const [fetchedMessages, setFetchedMessages] = useState([]);
  const [paging, setPaging] = useState({ cursor: null, status: 'idle' });
  const [pendingQuestion, setPendingQuestion] = useState(null);
  const messages = useMemo(
    () => mergeMessages(recentMessages, fetchedMessages),
    [recentMessages, fetchedMessages],
  );

  const fetchPage = useCallback(
    async cursor => {
      setPaging({ cursor, status: 'loading' });
      try {
        const { items, nextCursor } = await dispatch(fetchThreadPage(cursor));
        setFetchedMessages(current => mergeMessages(current, items));
        setPaging({ cursor: nextCursor, status: 'idle' });
      } catch {
        setPaging({ cursor, status: 'failed' });
      }
    },
    [dispatch],
  );

  useEffect(() => {
    if (isOnline) {
      fetchPage(undefined);
    }
  }, [isOnline, fetchPage]);

  const askQuestion = async (content, attachment) => {
    setPendingQuestion({
      id: 'pending',
      role: 'user',
      content,
      createdAt: new Date().toISOString(),
      ...attachment,
    });
    try {
      const answer = await dispatch(askAssistant(content, attachment));
      setFetchedMessages(current => mergeMessages(current, answer.messages));
      announce(answer.reply);
    } finally {
      setPendingQuestion(null);
    }
  };

  return {
    messages,
    pendingQuestion,
    askQuestion,
    pageStatus: paging.status,
    hasEarlierPage:
      isOnline && (Boolean(paging.cursor) || paging.status === 'failed'),
    fetchEarlierPage: () => fetchPage(paging.cursor),
  };
};
