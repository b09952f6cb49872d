import { useState } from 'react';
import { ownMarks } from '@/core/map/marks';
import {
  isFiltering,
  NO_FILTER,
  ownColleges,
  passesFilter,
} from '@/core/map/ownColleges';
import { useCatalogue } from '@/stores/catalogue';
import { useRecords } from '@/stores/records';

/**
 * The student's own colleges on the map. `matching` are those that pass the
 * filter, and `pins` their marks.
 */
export function useCollegeMap() {
  const byId = useCatalogue((state) => state.byId);
  const listEntry = useRecords((state) => state.records.listEntry);
  const visit = useRecords((state) => state.records.visit);
  const [filter, setFilter] = useState(NO_FILTER);

  const own = ownColleges({ listEntry, visit }, byId);
  const matchingFor = (wanted) =>
    own.filter((item) => passesFilter(item, wanted));
  const pinsFor = (wanted) => ownMarks(matchingFor(wanted));

  return {
    ownById: new Map(own.map((item) => [item.college.id, item])),
    filter,
    setFilter,
    isFiltered: isFiltering(filter),
    matching: matchingFor(filter),
    pins: pinsFor(filter),
    pinsFor,
  };
}
