import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { INK } from '@/constants/colors';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

import { Checkable } from './Checkable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

const { maxScale: LABEL_MAX_SCALE, ...LABEL_FONT } = TEXT_VARIANTS.detailBold;

/** One option of a single choice. It fills its parent's width. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const colors = useColors();
  const chipColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: INK }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant };

  return (
    <Checkable role="radio" label={label} isChecked={isSelected} onPress={onPress}>
      {/* Paper's chip only draws, because it cannot report a checked state. */}
      <View aria-hidden style={styles.drawing}>
        <PaperChip
          accessibilityRole="none"
          maxFontSizeMultiplier={LABEL_MAX_SCALE}
          style={[styles.chip, chipColors]}
          textStyle={[LABEL_FONT, styles.label, { color: isSelected ? colors.onPrimary : colors.text }]}
        >
          {label}
        </PaperChip>
      </View>
    </Checkable>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
  chip: {
    borderRadius: 15,
    borderTopRightRadius: 12,
    borderBottomLeftRadius: 12,
    borderWidth: OUTLINE_WIDTH,
  },
  label: {
    flexGrow: 1,
    textAlign: 'center',
    marginLeft: 3,
    marginRight: 3,
    marginVertical: (MIN_TOUCH_SIZE - LABEL_FONT.lineHeight) / 2,
  },
});
