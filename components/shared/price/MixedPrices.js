import Notice from '@/components/ui/feedback/Notice';
import { mixedPricesText } from '@/core/prices/mixedPrices';
import { familyPrice } from '@/core/profile/familyPrice';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useCatalogue } from '@/stores/catalogue';

/** Says so where these colleges' prices are not all of one kind. */
export default function MixedPrices({ collegeIds }) {
  const byId = useCatalogue((state) => state.byId);
  const [aboutMe] = useAboutMe();
  const text = mixedPricesText(
    collegeIds.flatMap((id) => (byId[id] ? familyPrice(byId[id], aboutMe) : []))
  );
  return text && <Notice>{text}</Notice>;
}
