import { goneLabel, priceFigure } from '@/core/search/rowFigures';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useCollege } from '@/hooks/colleges/useCollege';
import { useCatalogue } from '@/stores/catalogue';

/** Such as "$14,832/yr in-state, after aid". A closed college says so instead. Null until the device knows the college. */
export function usePriceText(collegeId) {
  const college = useCollege(collegeId);
  const [aboutMe] = useAboutMe();
  const meta = useCatalogue((state) => state.meta);
  if (!college) return null;
  if (college.closed) return goneLabel(college, meta);
  const { text, label, isYearly } = priceFigure(college, { aboutMe });
  return text
    ? `${text}${isYearly ? '/yr' : ''} ${label}`
    : 'Price not reported';
}
