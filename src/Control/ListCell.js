import { useFlashListContext } from '@shopify/flash-list';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList. A cell's layout event can arrive after the data has shrunk past its
 * index, and FlashList then throws: https://github.com/Shopify/flash-list/issues/2291.
 */
const ListCell = ({ index, onLayout, ...viewProps }) => {
  const { getRef } = useFlashListContext();

  const handleLayout = event => {
    if (getRef()?.getLayout(index)) {
      onLayout(event);
    }
  };

  return <View onLayout={handleLayout} {...viewProps} />;
};

export default ListCell;
