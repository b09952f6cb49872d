/** What people call a college, by its name in the federal data. */
export const NICKNAMES = {};
