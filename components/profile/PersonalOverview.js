import CollegeContacts from '@/components/contacts/CollegeContacts';
import CollegeRecommendations from '@/components/family/CollegeRecommendations';
import CollegeVisits from '@/components/visits/CollegeVisits';

/** The part of Overview that is the user's own: recommendations, visits and contacts. */
export default function PersonalOverview({ college }) {
  return (
    <>
      <CollegeRecommendations collegeId={college.id} />
      <CollegeVisits collegeId={college.id} />
      <CollegeContacts collegeId={college.id} />
    </>
  );
}
