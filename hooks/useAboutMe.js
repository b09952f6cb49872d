import { NOTHING_ABOUT_ME } from '@/core/profile/aboutMe';
import { useKeptState } from './useKeptState';

/** `[{homeState, incomeBracket, sat, act}, save]`. Each is null until told, and stays on this device. */
export const useAboutMe = () => useKeptState('aboutMe', NOTHING_ABOUT_ME);
