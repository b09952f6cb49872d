import { useMemo } from 'react';
import { familyPrice } from '@/core/profile/familyPrice';
import { useAboutMe } from './useAboutMe';

/** `aboutMe`, and a `priceFor(college)` that filters and sorts by this family's own price. */
export function useFamilyPrice() {
  const [aboutMe] = useAboutMe();
  return useMemo(
    () => ({
      aboutMe,
      priceFor: (college) => familyPrice(college, aboutMe).amount,
    }),
    [aboutMe]
  );
}
