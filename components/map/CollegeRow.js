import ResultRow from '@/components/explore/ResultRow';
import { useAboutMe } from '@/hooks/useAboutMe';

/** A college as Explore lists it, leading to its profile. */
export default function CollegeRow({ college }) {
  const [aboutMe] = useAboutMe();
  return (
    <ResultRow college={college} view={{ aboutMe, figureId: 'gradRate' }} />
  );
}
