/** 2023 gives "2023–24". */
export const schoolYear = (year) =>
  year === null ? null : `${year}–${String(year + 1).slice(2)}`;

export const fallOf = (year) => (year === null ? null : `fall ${year}`);

/** The year in a published name: hd2024, MERGED2023_24, EADA_2024-2025. */
export function yearInName(name) {
  const year = /\b(?:hd|ic|adm|cost1|eada|merged)[_ ]?(20\d\d)(?!\d)/i.exec(
    name
  )?.[1];
  return year ? Number(year) : null;
}
