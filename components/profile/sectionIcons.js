export const SECTION_ICONS = {
  overview: 'dashboard',
  admissions: 'how-to-reg',
  costs: 'receipt-long',
  housing: 'bed',
  netPrice: 'payments',
  aid: 'savings',
  outcomes: 'trending-up',
  students: 'groups',
  athletics: 'sports',
  academics: 'school',
  campus: 'place',
};
