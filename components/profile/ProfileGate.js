import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { hasBegun } from '@/core/visits/states';
import { useIsAllowed } from '@/hooks/account/useAllowance';
import { useCollege } from '@/hooks/colleges/useCollege';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import { requestAllowance } from '@/stores/premium/allowance';
import { closeUpgrade } from '@/stores/premium/upgrade';
import ProfileLimitScreen from './ProfileLimitScreen';
import ProfileScreen from './ProfileScreen';

/** Every way into a profile passes here. Only the return from Reflect is free. */
export default function ProfileGate() {
  const { id, from } = useLocalSearchParams();
  const visits = useRecordsOf('visit').filter(
    ({ collegeId }) => collegeId === id
  );
  const isReturning = from === 'reflect' && visits.some(hasBegun);
  // A link to no college costs nothing.
  const isCounted = Boolean(useCollege(id)) && !isReturning;
  const isAllowed = useIsAllowed('profileView', id) || isReturning;

  // Once open, a profile stays open, even if Premium lapses meanwhile.
  const [openId, setOpenId] = useState(null);
  const isOpen = openId === id;
  if (isCounted && isAllowed && !isOpen) setOpenId(id);

  useEffect(() => {
    const isRefused =
      isCounted && !requestAllowance('profileView', { collegeId: id });
    return isRefused ? closeUpgrade : undefined;
    // Asked again on opening, since midnight can lift a refusal.
  }, [id, isCounted, isOpen]);

  return isAllowed || isOpen ? (
    <ProfileScreen />
  ) : (
    <ProfileLimitScreen collegeId={id} visits={visits} />
  );
}
