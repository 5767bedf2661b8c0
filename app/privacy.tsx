import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Scene } from '@/components/ui/Scene';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TINTS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import type { RootScreenProps } from './navigation/routes';

const STATEMENTS: readonly { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'shield-checkmark-outline',
    title: 'No account, ads or tracking',
    text: 'You never sign in, and Pandawn sends nothing about you to us or to anyone else.',
  },
  {
    icon: 'camera-outline',
    title: 'The camera keeps one photo',
    text: 'Your phone checks what the camera sees, then forgets it. Only the moment you stop an alarm is kept. Practice and test alarms keep nothing.',
  },
  {
    icon: 'happy-outline',
    title: 'Your face is only numbers',
    text: 'Enrolling keeps no photo, just numbers that describe your face.',
  },
  {
    icon: 'lock-open-outline',
    title: "The face check isn't security",
    text: "It's there to get you up. A printed photo of you will pass it, and so may someone who looks like you.",
  },
  {
    icon: 'phone-portrait-outline',
    title: 'A new phone starts empty',
    text: "Your alarms, face and photos are left out of backups, so they won't move to a new phone. A photo you save to your album is backed up like any other there.",
  },
  {
    icon: 'card-outline',
    title: 'The store handles payment',
    text: 'Pandawn learns which plan you have, never your name or card. You can restore your plan on a new phone.',
  },
  {
    icon: 'trash-outline',
    title: 'Erase it whenever you like',
    text: 'Erase your face and photos in Settings, or delete the app to remove everything. Copies in your album stay there.',
  },
];

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Privacy" onExit={() => navigation.goBack()} />}>
      <Card tint={TINTS.green} style={styles.summary}>
        <Scene name="photos" height={150} />
        <AppText variant="heading" align="center">
          Your mornings stay on this phone
        </AppText>
      </Card>
      <RowGroup>
        {STATEMENTS.map(({ icon, title, text }) => (
          <View key={title} style={styles.statement}>
            <Icon name={icon} size={24} color="successText" />
            <View style={styles.text}>
              <AppText role="heading" variant="bodyBold">
                {title}
              </AppText>
              <AppText variant="detail" color="textSecondary">
                {text}
              </AppText>
            </View>
          </View>
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, marginBottom: SPACING.xs, paddingTop: 0, paddingHorizontal: 44 },
  statement: { flexDirection: 'row', gap: 10, paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2 },
});
