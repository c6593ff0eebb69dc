import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export type MenuItem = ListRowProps & { onPress: () => void };

interface MenuSheetProps {
  isVisible: boolean;
  onDismiss: () => void;
  title: string;
  /** `false` entries are left out, so that an item can be written as `condition && { … }`. */
  items: (MenuItem | false)[];
}

/** A sheet of actions that closes when one is chosen. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  function selectItem(item: MenuItem) {
    sheetProps.onDismiss();
    item.onPress();
  }

  return (
    <Sheet {...sheetProps} maxTitleLineCount={2}>
      <View>
        {items.map(
          (item, index) =>
            item && (
              <ListRow
                key={index}
                isCompact
                trailing={null}
                {...item}
                onPress={() => selectItem(item)}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
