import Notice from '@/components/ui/Notice';
import { columnsOf } from '@/core/compare/names';
import { useChosenLink } from '@/hooks/useLinks';
import { useCanEdit } from '@/hooks/useUser';
import FitScores from './FitScores';
import ProsAndCons from './ProsAndCons';
import Ratings from './Ratings';
import Statistics from './Statistics';

/** "Your", a followed student's name, or null for a parent who follows nobody. */
function useWhose() {
  const link = useChosenLink();
  if (useCanEdit()) return 'Your';
  return link ? `${link.studentName}’s` : null;
}

export default function Result({ colleges }) {
  const whose = useWhose();
  const columns = columnsOf(colleges);
  return (
    <>
      {whose && <FitScores columns={columns} whose={whose} />}
      <Statistics colleges={colleges} columns={columns} />
      {whose ? (
        <>
          <Ratings columns={columns} whose={whose} />
          <ProsAndCons columns={columns} />
        </>
      ) : (
        <Notice>
          Link to a student on the Dashboard to see their Fit Scores and ratings
          here.
        </Notice>
      )}
    </>
  );
}
