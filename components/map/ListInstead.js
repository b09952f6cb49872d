import { SectionList, StyleSheet } from 'react-native';
import EmptyState from '@/components/ui/feedback/EmptyState';
import Notice from '@/components/ui/feedback/Notice';
import GroupHeading from '@/components/ui/layout/GroupHeading';
import { SPACE } from '@/constants/Layout';
import { PIN_KINDS } from '@/core/map/ownColleges';
import CollegeRow from './CollegeRow';
import MapFilters from './MapFilters';
import { useCollegeMap } from './useCollegeMap';

/** The student's own colleges, for a build that can't draw a map. */
export default function ListInstead() {
  const { filter, setFilter, isFiltered, matching } = useCollegeMap();
  const sections = PIN_KINDS.map(({ id, label }) => ({
    label,
    data: matching.filter(({ kind }) => kind === id),
  })).filter(({ data }) => data.length > 0);

  return (
    <>
      <MapFilters filter={filter} onChange={setFilter} />
      <SectionList
        sections={sections}
        keyExtractor={({ college }) => college.id}
        renderItem={({ item }) => <CollegeRow college={item.college} />}
        renderSectionHeader={({ section: { label, data } }) => (
          <GroupHeading
            title={label}
            count={data.length}
            style={styles.inset}
          />
        )}
        ListHeaderComponent={
          <Notice icon="map" style={styles.inset}>
            This build has no Google Maps key, so tracked, planned and visited
            colleges are listed here. Search has all the others.
          </Notice>
        }
        ListEmptyComponent={
          <EmptyState
            title={isFiltered ? 'No colleges match' : 'No colleges yet'}
            message={
              isFiltered
                ? 'Turn off a filter above.'
                : 'Saved colleges show here.'
            }
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACE.gutter, marginVertical: SPACE.gap },
});
