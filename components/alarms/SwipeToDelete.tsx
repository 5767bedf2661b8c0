import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { INK } from '@/constants/colors';
import { CORNERS, OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface SwipeToDeleteProps {
  /** True from the start of a swipe until the row has closed. Changing it to false closes the row. */
  isSwiped: boolean;
  onSwipeStart: () => void;
  onClose: () => void;
  onDelete: () => void;
  children: ReactNode;
}

const ACTION_WIDTH = 80;
const ROW_PADDING = SPACING.md / 2;

/** A full-width list row. Swiping it left reveals a Delete button. */
export function SwipeToDelete({
  isSwiped,
  onSwipeStart,
  onClose,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    if (isSwiped) return () => swipeable?.close();
  }, [isSwiped]);

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootFriction={8}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableClose={onClose}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.actionArea}>
          {/* A screen reader would also reach a button that is covered by the row. */}
          {isSwiped && (
            <Touchable
              aria-label="Delete alarm"
              onPress={handleDelete}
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
      {children}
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
