import { type ReactElement, useState } from 'react';
import { type ScrollViewProps, SectionList, StyleSheet } from 'react-native';

import { LicenseRow } from '@/components/settings/LicenseRow';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SPACING } from '@/constants/layout';
import { loadLicenseSections } from '@/constants/licenses';

import type { RootScreenProps } from './navigation/routes';

export function LicensesScreen({ navigation }: RootScreenProps<'Licenses'>): ReactElement {
  const [expandedByName, setExpandedByName] = useState<Record<string, boolean>>({});

  function toggleEntry(name: string): void {
    setExpandedByName({ ...expandedByName, [name]: !expandedByName[name] });
  }

  function renderList(scrollProps: ScrollViewProps): ReactElement {
    return (
      <SectionList
        {...scrollProps}
        sections={loadLicenseSections()}
        extraData={expandedByName}
        keyExtractor={({ name }) => name}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Notice
            icon="heart"
            title="Thank you"
            message="Pandawn is built on the work of many people who share it freely."
          />
        }
        renderSectionHeader={({ section }) => (
          <AppText role="heading" variant="section" style={styles.sectionTitle}>
            {section.title}
          </AppText>
        )}
        renderItem={({ item }) => (
          <LicenseRow
            entry={item}
            isExpanded={expandedByName[item.name] ?? false}
            onToggle={() => toggleEntry(item.name)}
          />
        )}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Licences" onExit={() => navigation.goBack()} />}
      renderScrollView={renderList}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.sm },
  sectionTitle: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
