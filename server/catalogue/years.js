/** 2023 gives "2023–24". */
export const schoolYear = (year) =>
  year === null ? null : `${year}–${String(year + 1).slice(2)}`;

export const fallOf = (year) => (year === null ? null : `fall ${year}`);
