import { shallow } from 'zustand/shallow';
import { firstTold, NOTHING_ABOUT_ME } from '@/core/profile/aboutMe';
import { useAccount } from '@/stores/account/account';
import {
  saveAboutMe,
  selectDeviceAboutMe,
  selectParentsAboutMe,
  selectStudentsAboutMe,
} from '@/stores/actions/aboutMe';
import { useRecords } from '@/stores/records';

// One object for every row and screen, so that what is worked out from it is reused.
let last = NOTHING_ABOUT_ME;
function selectAboutMe(state, parents, isForParent) {
  const told = {
    ...firstTold([
      selectStudentsAboutMe(state),
      parents,
      selectDeviceAboutMe(state),
    ]),
    prices: state.records.price,
    isForParent,
  };
  if (!shallow(told, last)) last = told;
  return last;
}

/**
 * `[aboutMe, save]`: what prices are worked out from, each field null until told,
 * and the typed `prices` by college. A parent gets what their student shares, and their own for the rest.
 */
export function useAboutMe() {
  const parents = useAccount(selectParentsAboutMe);
  const isForParent = useAccount(({ user }) => user?.role === 'parent');
  return [
    useRecords((state) => selectAboutMe(state, parents, isForParent)),
    saveAboutMe,
  ];
}
