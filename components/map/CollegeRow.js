import ResultRow from '@/components/shared/college/ResultRow';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';

/** A college as Explore lists it, leading to its profile. */
export default function CollegeRow({ college }) {
  const [aboutMe] = useAboutMe();
  return (
    <ResultRow college={college} view={{ aboutMe, figureId: 'gradRate' }} />
  );
}
