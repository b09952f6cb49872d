const FOUR_YEAR = { PREDDEG: 3, ICLEVEL: 1, livingIn: true, fields: 'general' };
const TRADE = { PREDDEG: 1, ICLEVEL: 3, CONTROL: 3 };

/** What each `kind` in colleges.csv stands for. */
export const KINDS = {
  public: { ...FOUR_YEAR, CONTROL: 1 },
  private: { ...FOUR_YEAR, CONTROL: 2 },
  academy: { ...FOUR_YEAR, CONTROL: 1, fields: 'technical' },
  forprofit: { ...FOUR_YEAR, CONTROL: 3, livingIn: false },
  community: { PREDDEG: 2, ICLEVEL: 2, CONTROL: 1, fields: 'community' },
  beauty: { ...TRADE, fields: 'beauty', program: 'Cosmetology' },
  welding: { ...TRADE, fields: 'welding', program: 'Welding Technology' },
  graduate: { PREDDEG: 4, ICLEVEL: 1, CONTROL: 2 },
  branch: { PREDDEG: 0, ICLEVEL: 1, CONTROL: 1 },
};

/** Shares of degrees, by field of study. */
const FIELD_MIXES = {
  general: {
    52: 0.22,
    51: 0.14,
    45: 0.13,
    26: 0.11,
    42: 0.1,
    11: 0.08,
    13: 0.07,
    50: 0.06,
    23: 0.05,
    54: 0.04,
  },
  technical: { 14: 0.42, 11: 0.28, 27: 0.11, 40: 0.1, 26: 0.09 },
  arts: { 50: 0.78, 10: 0.14, '04': 0.08 },
  community: { 24: 0.46, 51: 0.24, 52: 0.15, 11: 0.08, 47: 0.07 },
  beauty: { 12: 1 },
  welding: { 48: 0.85, 46: 0.15 },
};

export const fieldMixOf = ({ has, fields }) =>
  FIELD_MIXES[['technical', 'arts'].find(has) ?? fields];
