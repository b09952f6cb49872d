import { KEPT } from '@/constants/StoredKeys';
import { NOTHING_ABOUT_ME } from '@/core/profile/aboutMe';
import { useKeptState } from '@/hooks/records/useKeptState';

/** `[{homeState, incomeBracket, sat, act}, save]`. Each is null until told, and stays on this device. */
export const useAboutMe = () => useKeptState(KEPT.aboutMe, NOTHING_ABOUT_ME);
