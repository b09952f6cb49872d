import { useFitScore } from '@/hooks/records/useRanking';
import ScorePill from './ScorePill';

/** A college's score, "—" or "Set weights". It is read, not pressed. */
export default function FitScoreBadge({ collegeId, variant }) {
  const { row, counted } = useFitScore(collegeId);
  return <ScorePill row={row} counted={counted} variant={variant} />;
}
