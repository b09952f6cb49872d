import { router } from 'expo-router';
import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Divider } from 'react-native-paper';
import CatalogueGate from '@/components/shared/college/CatalogueGate';
import CountAndSort from '@/components/shared/college/CountAndSort';
import Button from '@/components/ui/controls/Button';
import EmptyState from '@/components/ui/feedback/EmptyState';
import GroupHeading from '@/components/ui/layout/GroupHeading';
import Page from '@/components/ui/layout/Page';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { KEPT } from '@/constants/StoredKeys';
import { LIST_SORTS } from '@/core/list';
import { useKeptState } from '@/hooks/records/useKeptState';
import { useToastRoom } from '@/stores/ui/messages';
import SavedActions from './SavedActions';
import SavedRow from './SavedRow';
import { useSavedColleges } from './useSavedColleges';

const Separator = () => <Divider style={styles.inset} />;

const heading = ({ section: { interest, data } }) => (
  <GroupHeading
    title={interest.label}
    icon={interest.icon}
    count={data.length}
    style={styles.inset}
  />
);

export default function ListScreen() {
  const [sort, setSort] = useKeptState(KEPT.listSort, LIST_SORTS[0].id);
  const groups = useSavedColleges(sort);
  const [actingOn, setActingOn] = useState(null);
  const toastRoom = useToastRoom();
  const count = groups.reduce((sum, { colleges }) => sum + colleges.length, 0);

  if (count === 0) {
    return (
      <Page>
        <EmptyState
          icon="bookmark-border"
          title="Save colleges from Explore"
          message="Mark each one Love, Like or Not Interested, and they line up here."
        >
          <Button icon="search" onPress={() => router.navigate('/explore')}>
            Explore colleges
          </Button>
        </EmptyState>
      </Page>
    );
  }

  return (
    <CatalogueGate>
      <GestureHandlerRootView>
        <SectionList
          sections={groups.map(({ interest, colleges }) => ({
            key: interest.id,
            interest,
            data: colleges,
          }))}
          keyExtractor={(college) => college.id}
          renderSectionHeader={heading}
          renderItem={({ item, section }) => (
            <SavedRow
              college={item}
              status={section.key}
              onMore={setActingOn}
            />
          )}
          ItemSeparatorComponent={Separator}
          ListHeaderComponent={
            <CountAndSort
              count={count}
              sorts={LIST_SORTS}
              sort={sort}
              onSort={setSort}
            />
          }
          initialNumToRender={8}
          windowSize={5}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={[styles.content, toastRoom]}
        />
      </GestureHandlerRootView>
      <SavedActions college={actingOn} onClose={() => setActingOn(null)} />
    </CatalogueGate>
  );
}

const styles = StyleSheet.create({
  content: { ...READABLE_WIDTH, paddingVertical: SPACE.tight },
  inset: { marginHorizontal: SPACE.gutter },
});
