import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { OUTLINE_WIDTH } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Card } from './Card';

interface RowGroupProps {
  children: ReactNode;
}

/** A card of rows with dashed dividers. They are SVG because iOS cannot dash one side of a border. */
export function RowGroup({ children }: RowGroupProps): ReactElement {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card variant="flat" style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && (
            <Svg width="100%" height={OUTLINE_WIDTH}>
              <Line
                x2="100%"
                y1="50%"
                y2="50%"
                stroke={colors.outlineVariant}
                strokeWidth={OUTLINE_WIDTH}
                strokeDasharray="6 4"
              />
            </Svg>
          )}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0, paddingHorizontal: 14 },
});
