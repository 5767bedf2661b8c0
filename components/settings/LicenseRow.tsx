import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNERS, SPACING } from '@/constants/layout';
import type { LicenseEntry } from '@/constants/licenses';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface LicenseRowProps {
  entry: LicenseEntry;
  isExpanded: boolean;
  onToggle: () => void;
}

export function LicenseRow({ entry, isExpanded, onToggle }: LicenseRowProps): ReactElement {
  return (
    <Card variant="flat" style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.summary}>
        <View style={styles.titles}>
          <AppText variant="bodyBold">{entry.name}</AppText>
          <AppText variant="detail" color="textSecondary">
            {entry.licenseId}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
      {/* One view per paragraph, because iOS does not draw a very tall text view. */}
      {isExpanded &&
        entry.paragraphs.map((paragraph, index) => (
          <AppText key={index} variant="detail" style={styles.paragraph}>
            {paragraph}
          </AppText>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...CORNERS.control, marginBottom: SPACING.sm, paddingVertical: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  titles: { flex: 1 },
  paragraph: { marginBottom: SPACING.md },
});
