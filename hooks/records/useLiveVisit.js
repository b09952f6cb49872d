import { findLiveVisit } from '@/core/visits/states';
import { useRecordsOf } from './useRecordsOf';

/** The visit that is running, or undefined. */
export const useLiveVisit = () => findLiveVisit(useRecordsOf('visit'));
