import { useState } from 'react';
import { useCollegeDetails } from '@/hooks/colleges/useCollege';
import { useRanking } from '@/hooks/records/useRanking';
import CategoryRating from './CategoryRating';
import FileEntrySheet from './FileEntrySheet';
import GeneralNotes from './GeneralNotes';
import MoreCategories from './MoreCategories';

const isOn = ({ enabled }) => enabled;

/** A card for each category that is on. One switched on here appears under its switch. */
export default function Ratings({ visit, ratings }) {
  const { weights, categoryById } = useRanking();
  const { college } = useCollegeDetails(visit.collegeId);
  const [filingId, setFilingId] = useState(null);
  const [firstOn] = useState(() =>
    weights.filter(isOn).map(({ category }) => category)
  );
  const isMain = (entry) => isOn(entry) && firstOn.includes(entry.category);
  const more = weights.filter((entry) => !isMain(entry));

  const cardFor = ({ category }) => (
    <CategoryRating
      key={category}
      visit={visit}
      college={college}
      category={categoryById[category]}
      ratings={ratings}
      onFile={setFilingId}
    />
  );

  return (
    <>
      <GeneralNotes visitId={visit.id} onFile={setFilingId} />
      {weights.filter(isMain).map(cardFor)}
      <MoreCategories visit={visit} weights={more} />
      {more.filter(isOn).map(cardFor)}
      <FileEntrySheet entryId={filingId} onClose={() => setFilingId(null)} />
    </>
  );
}
