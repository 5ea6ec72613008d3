/**
 * Returns a view of store for one screen. While another screen covers it, its subscribers hear of changes only when
 * the thread is idle or the screen regains focus, so that a tap renders only what the user sees.
 */
export const createDeferredStore = (store, navigation) => ({
  ...store,
  subscribe: listener => {
    let idleCallbackId = null;

    const cancelNotification = () => {
      if (idleCallbackId !== null) {
        cancelIdleCallback(idleCallbackId);
        idleCallbackId = null;
      }
    };

    const notify = () => {
      cancelNotification();
      listener();
    };

    const unsubscribeFromFocus = navigation.addListener('focus', notify);
    const unsubscribeFromStore = store.subscribe(() => {
      if (navigation.isFocused()) {
        notify();
      } else {
        idleCallbackId ??= requestIdleCallback(notify);
      }
    });

    return () => {
      cancelNotification();
      unsubscribeFromFocus();
      unsubscribeFromStore();
    };
  },
});
