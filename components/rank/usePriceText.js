import { priceFigure } from '@/core/search/rowFigures';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useCollege } from '@/hooks/colleges/useCollege';

/** Such as "$14,832/yr in-state, after aid". Null until the device knows the college. */
export function usePriceText(collegeId) {
  const college = useCollege(collegeId);
  const [aboutMe] = useAboutMe();
  if (!college) return null;
  const { text, label, isYearly } = priceFigure(college, { aboutMe });
  return text
    ? `${text}${isYearly ? '/yr' : ''} ${label}`
    : 'Price not reported';
}
