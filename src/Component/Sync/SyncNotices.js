import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';
import { showToast } from '../../Control';
import { describeFailure, describeNotice } from '../../Core/changeDescription';
import { useAnnouncement } from '../../Hooks';
import {
  selectDescriptionContext,
  selectFlaggedChanges,
  selectNotices,
} from '../../Redux/Queue/queueSelectors';
import { selectIsOnline } from '../../Redux/Sync/syncSelectors';
import { ROUTES } from '../../routeNames';

// A lost value can be a whole description. The review screen shows all of it.
const MAX_MESSAGE_LENGTH = 120;

const truncateMessage = message => {
  const characters = Array.from(message);
  return characters.length > MAX_MESSAGE_LENGTH
    ? `${characters.slice(0, MAX_MESSAGE_LENGTH).join('')}…`
    : message;
};

/** Calls onArrival(items) with those of `items` whose ids the previous render lacked. */
const useArrivals = (items, onArrival) => {
  const previousItemsRef = useRef(items);

  useEffect(() => {
    const previousIds = new Set(previousItemsRef.current.map(({ id }) => id));
    const arrivals = items.filter(({ id }) => !previousIds.has(id));
    previousItemsRef.current = items;
    if (arrivals.length > 0) {
      onArrival(arrivals);
    }
  });
};

/** Shows a toast for each new conflict, unapplied payment and rejection. Mount it once, inside the navigator. */
const SyncNotices = () => {
  const navigation = useNavigation();
  const store = useStore();
  const reviewAction = {
    actionLabel: 'Review',
    onAction: () => navigation.navigate(ROUTES.SYNC_REVIEW),
  };

  useAnnouncement(useSelector(selectIsOnline) ? 'Back online' : 'Offline');

  useArrivals(useSelector(selectNotices), ([notice]) => {
    const context = selectDescriptionContext(store.getState());
    const { title, details } = describeNotice(notice, context);
    const message = truncateMessage(details.join(' ') || title);
    showToast({ tone: 'warning', message, ...reviewAction });
  });

  // A new toast replaces the last, so a rejection outranks the notices that arrive with it.
  useArrivals(useSelector(selectFlaggedChanges), ([change]) => {
    const invoiceId = change.error?.existingInvoiceId;
    showToast(
      invoiceId
        ? {
            tone: 'warning',
            message: describeFailure(change),
            actionLabel: 'Open invoice',
            onAction: () =>
              navigation.navigate(ROUTES.INVOICE_DETAIL, { invoiceId }),
          }
        : {
            tone: 'danger',
            message: "A change couldn't be synced.",
            ...reviewAction,
          },
    );
  });

  return null;
};

export default SyncNotices;
