import PlannedVisitCard from '@/components/shared/visit/plans/PlannedVisitCard';
import VisitCard from '@/components/shared/visit/VisitCard';
import Section from '@/components/ui/layout/Section';
import { arrangeVisits } from '@/core/visits/states';
import { useCanEdit } from '@/hooks/account/useUser';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';

/** The visits to one college, under their own heading. With none it shows nothing. */
export default function CollegeVisits({ collegeId }) {
  const canEdit = useCanEdit();
  const { planned, begun } = arrangeVisits(
    useRecordsOf('visit').filter((visit) => visit.collegeId === collegeId)
  );
  if (planned.length + begun.length === 0) return null;

  return (
    <Section title={canEdit ? 'Your visits' : 'Visits'}>
      {planned.map((visit) => (
        <PlannedVisitCard key={visit.id} visit={visit} showsCollege={false} />
      ))}
      {begun.map((visit) => (
        <VisitCard key={visit.id} visit={visit} showsCollege={false} />
      ))}
    </Section>
  );
}
