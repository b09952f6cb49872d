import CollegeContacts from '@/components/contacts/CollegeContacts';
import CollegeVisits from '@/components/visits/CollegeVisits';

/** The part of Overview that is the user's own: visits and contacts. */
export default function PersonalOverview({ college }) {
  return (
    <>
      <CollegeVisits collegeId={college.id} />
      <CollegeContacts collegeId={college.id} />
    </>
  );
}
