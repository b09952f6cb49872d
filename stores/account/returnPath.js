import { create } from 'zustand';

/** The page that a signed-out user asked for, to open once they are in. */
export const useReturnPath = create(() => ({ path: null }));
