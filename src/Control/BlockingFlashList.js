import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useState } from 'react';

/**
 * A FlashList that takes new props only in a blocking render, in the frame of their commit. FlashList changes its
 * layouts during render, so it can throw after React abandons a deferred render that had other data.
 */
const BlockingFlashList = props => {
  const [committedProps, setCommittedProps] = useState(props);

  useLayoutEffect(() => setCommittedProps(props), [props]);

  return <FlashList {...committedProps} />;
};

export default BlockingFlashList;
