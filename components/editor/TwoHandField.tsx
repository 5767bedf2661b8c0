import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { LockBadge } from '../ui/LockBadge';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Switch } from '../ui/Switch';
import { Touchable } from '../ui/Touchable';

interface TwoHandFieldProps {
  isEnabled: boolean;
  hasAccess: boolean;
  /** Also called, with true, when the locked row is pressed. */
  onChange: (isEnabled: boolean) => void;
}

const TITLE = 'Two-hand challenge';

export function TwoHandField({ isEnabled, hasAccess, onChange }: TwoHandFieldProps): ReactElement {
  const navigation = useNavigation();
  const description = (
    <View style={styles.text}>
      <AppText variant="bodyBold">{TITLE}</AppText>
      <AppText variant="detail" color="textSecondary">
        Stand the phone up and make a V with both hands.
      </AppText>
    </View>
  );

  if (!hasAccess) {
    return (
      <RowGroup>
        <Touchable aria-label={`${TITLE}, locked`} onPress={() => onChange(true)} style={styles.row}>
          {description}
          <LockBadge />
        </Touchable>
      </RowGroup>
    );
  }

  return (
    <RowGroup>
      <View style={styles.row}>
        {description}
        <Switch label={TITLE} value={isEnabled} onValueChange={onChange} />
      </View>
      <Row
        icon="camera-outline"
        title="Practise with two hands"
        onPress={() => navigation.navigate('Practice', { twoHand: true })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
