import { useMemo } from 'react';
import { wholeYearPrice } from '@/core/profile/familyPrice';
import { useAboutMe } from './useAboutMe';

/** `aboutMe`, and a `priceFor(college)` that filters and sorts by this family's own price. */
export function useFamilyPrice() {
  const [aboutMe] = useAboutMe();
  return useMemo(
    () => ({
      aboutMe,
      priceFor: (college) => wholeYearPrice(college, aboutMe),
    }),
    [aboutMe]
  );
}
