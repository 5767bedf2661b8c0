import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EraseRow } from '@/components/settings/EraseRow';
import { MembershipCard } from '@/components/settings/MembershipCard';
import { PhotoSection } from '@/components/settings/PhotoSection';
import { RingingSection } from '@/components/settings/RingingSection';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Scene } from '@/components/ui/Scene';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/layout';
import { version } from '@/package.json';

import type { TabScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  return (
    <Screen
      header={
        <AppText role="heading" variant="title">
          Settings
        </AppText>
      }
    >
      <MembershipCard onPress={() => navigation.navigate('Membership')} />
      <PhotoSection />
      <RingingSection />
      <Section title="Just between us">
        <RowGroup>
          <Row
            icon="shield-checkmark-outline"
            title="Privacy"
            detail="No account, no ads, no tracking"
            onPress={() => navigation.navigate('Privacy')}
          />
          <EraseRow />
        </RowGroup>
      </Section>
      <Section title="About">
        <RowGroup>
          <Row
            icon="document-text-outline"
            title="Licences"
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
      </Section>
      <View style={styles.version}>
        <Scene name="sleeping" height={88} />
        <AppText variant="detail" color="textSecondary">
          Pandawn {version}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
