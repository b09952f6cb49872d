import { useState } from 'react';
import { findMismatches } from '@/core/ranking/insights';
import { rankColleges, sortByCategory } from '@/core/ranking/rank';
import { useCanEdit } from '@/hooks/account/useUser';
import { useRanking } from '@/hooks/records/useRanking';

/** The ranking as the list shows it: sorted by score or by one category, with or without Not Interested. */
export function useRankingView() {
  const ranking = useRanking();
  const canEdit = useCanEdit();
  const { colleges, weights } = ranking;
  const [chosenCategory, sortBy] = useState(null);
  const [showsRuledOut, setShowsRuledOut] = useState(false);

  const { rows } = showsRuledOut ? rankColleges(colleges, weights) : ranking;
  const categories = weights
    .filter(({ enabled }) => enabled)
    .map(({ category }) => category);
  const canSort = !ranking.needsWeights && categories.includes(chosenCategory);
  const category = canSort ? chosenCategory : null;

  return {
    needsWeights: ranking.needsWeights,
    counted: ranking.counted,
    weights,
    rows,
    sortedRows: category ? sortByCategory(rows, category) : rows,
    // These speak to the student, so a parent doesn't get them.
    mismatches: canEdit && !category ? findMismatches(rows) : [],
    categories,
    category,
    sortBy,
    ruledOutCount: colleges.length - ranking.rows.length,
    showsRuledOut,
    setShowsRuledOut,
  };
}
