import { useMemo, useState } from 'react';
import { ownMarks } from '@/core/map/marks';
import {
  isFiltering,
  NO_FILTER,
  ownColleges,
  passesFilter,
} from '@/core/map/ownColleges';
import { groupIntoSpots } from '@/core/map/spots';
import { useCatalogue } from '@/stores/catalogue';
import { useRecords } from '@/stores/records';

/**
 * What the map shows. `spots` changes only with the catalogue, so an index built
 * on it outlasts every filter, selection and save. `matching` are the student's
 * own colleges that pass the filter, and `pins` their marks.
 */
export function useCollegeMap() {
  const colleges = useCatalogue((state) => state.colleges);
  const byId = useCatalogue((state) => state.byId);
  const listEntry = useRecords((state) => state.records.listEntry);
  const visit = useRecords((state) => state.records.visit);
  const [filter, setFilter] = useState(NO_FILTER);

  const { spots, spotByCollege } = useMemo(
    () => groupIntoSpots(colleges),
    [colleges]
  );
  const own = ownColleges({ listEntry, visit }, byId);
  const matchingFor = (wanted) =>
    own.filter((item) => passesFilter(item, wanted));
  const pinsFor = (wanted) => ownMarks(matchingFor(wanted), spotByCollege);

  return {
    spots,
    ownById: new Map(own.map((item) => [item.college.id, item])),
    filter,
    setFilter,
    isFiltered: isFiltering(filter),
    matching: matchingFor(filter),
    pins: pinsFor(filter),
    pinsFor,
  };
}
