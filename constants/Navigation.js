import { Platform } from 'react-native';

/** `onPhone` is for Android's Back. A browser's must retrace every step. */
export const backBehavior = (onPhone) =>
  Platform.OS === 'web' ? 'fullHistory' : onPhone;

const EXPLORE = { name: 'explore', label: 'Explore', icon: 'search' };

export const TABS_BY_ROLE = {
  student: [
    EXPLORE,
    { name: 'list', label: 'List', icon: 'bookmarks' },
    { name: 'visits', label: 'Visits', icon: 'directions-walk' },
    { name: 'rank', label: 'Rank', icon: 'leaderboard' },
    { name: 'family', label: 'Family', icon: 'family-restroom' },
  ],
  parent: [
    EXPLORE,
    { name: 'dashboard', label: 'Dashboard', icon: 'dashboard' },
    { name: 'compare', label: 'Compare', icon: 'compare-arrows' },
  ],
};
