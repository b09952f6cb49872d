import Notice from '@/components/ui/feedback/Notice';
import BelowTheFold from '@/components/ui/layout/BelowTheFold';
import { columnsOf } from '@/core/compare/names';
import { useCanEdit } from '@/hooks/account/useUser';
import { useFollowed } from '@/hooks/family/useFollowing';
import { useChosenLink } from '@/hooks/family/useLinks';
import Answers from './Answers';
import FitScores from './FitScores';
import PlacePhotos from './PlacePhotos';
import ProsAndCons from './ProsAndCons';
import Ratings from './Ratings';
import Statistics from './Statistics';

/** `whose` ratings these are, or else the reason for their `absence`. */
function useRater() {
  const isStudent = useCanEdit();
  const link = useChosenLink();
  const { isLoaded } = useFollowed();
  if (isStudent) return { whose: 'Your' };
  if (!link) {
    return {
      absence:
        'Link to a student on the Dashboard to see their Fit Scores and ratings here.',
    };
  }
  const whose = `${link.studentName}’s`;
  return isLoaded
    ? { whose }
    : {
        absence: `${whose} Fit Scores and ratings will show once they have downloaded.`,
      };
}

export default function Result({ colleges }) {
  const { whose, absence } = useRater();
  const columns = columnsOf(colleges);
  return (
    <>
      {whose ? (
        <FitScores columns={columns} whose={whose} />
      ) : (
        <Notice>{absence}</Notice>
      )}
      {whose && <ProsAndCons columns={columns} />}
      <BelowTheFold>
        {whose && (
          <>
            <Ratings columns={columns} whose={whose} />
            <Answers columns={columns} />
            <PlacePhotos columns={columns} />
          </>
        )}
        <Statistics colleges={colleges} columns={columns} />
      </BelowTheFold>
    </>
  );
}
