import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { INK } from '@/constants/colors';
import { CORNERS, OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** `isSwiped` is true from the start of a swipe until the row has closed. The row must then ignore presses. */
  renderRow: (isSwiped: boolean) => ReactNode;
}

const ACTION_WIDTH = 80;
const ROW_PADDING = SPACING.md / 2;

/** A full-width list row. Swiping it left reveals a Delete button. */
export function SwipeToDelete({ onDelete, renderRow }: SwipeToDeleteProps): ReactElement {
  const colors = useColors();
  const [isSwiped, setIsSwiped] = useState(false);

  function handleDelete(swipeable: SwipeableMethods): void {
    swipeable.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={styles.row}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View style={styles.actionArea}>
          {/* A screen reader would also reach a button that is covered by the row. */}
          {isSwiped && (
            <Touchable
              aria-label="Delete alarm"
              onPress={() => handleDelete(swipeable)}
              style={[styles.action, { backgroundColor: colors.destructive }]}
            >
              <Icon name="trash-outline" size={24} color="onDestructive" />
              <AppText variant="caption" color="onDestructive">
                Delete
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    >
      {renderRow(isSwiped)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.page, paddingVertical: ROW_PADDING },
  actionArea: { width: ACTION_WIDTH + SPACING.page, paddingVertical: ROW_PADDING },
  action: {
    ...CORNERS.control,
    flex: 1,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: OUTLINE_WIDTH,
    borderColor: INK,
  },
});
