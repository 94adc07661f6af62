import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {createContext, useContext, useLayoutEffect, useRef, type ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

const ItemCountContext = createContext({current: 0});

/** A layout event can arrive after the list has shrunk, and FlashList throws for an `index` past its end. */
function Cell({index, onLayout, ...props}: ViewProps & {index: number}): ReactElement {
  const itemCountRef = useContext(ItemCountContext);
  return <View {...props} onLayout={event => index < itemCountRef.current && onLayout?.(event)} />;
}

/** A FlashList whose `data` can change while it is displayed. */
export function RecyclingList<Item>({data, ...props}: FlashListProps<Item> & {data: Item[]}): ReactElement {
  const itemCountRef = useRef(data.length);
  useLayoutEffect(() => {
    itemCountRef.current = data.length;
  }, [data.length]);

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        data={data}
        CellRendererComponent={Cell}
        // By default the list would scroll to keep the old rows in view, which hides a new warning above them.
        maintainVisibleContentPosition={{disabled: true}}
        {...props}
      />
    </ItemCountContext>
  );
}
