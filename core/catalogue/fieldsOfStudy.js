const LABELS = {
  '01': 'Agriculture',
  '03': 'Natural resources and conservation',
  '04': 'Architecture',
  '05': 'Area, ethnic and gender studies',
  '09': 'Communication and journalism',
  10: 'Communications technology',
  11: 'Computer science',
  12: 'Personal and culinary services',
  13: 'Education',
  14: 'Engineering',
  15: 'Engineering technology',
  16: 'Languages and linguistics',
  19: 'Family and consumer sciences',
  22: 'Legal studies',
  23: 'English',
  24: 'Liberal arts and general studies',
  25: 'Library science',
  26: 'Biology',
  27: 'Math and statistics',
  29: 'Military technology',
  30: 'Interdisciplinary studies',
  31: 'Recreation and fitness',
  38: 'Philosophy and religious studies',
  39: 'Theology and ministry',
  40: 'Physical sciences',
  41: 'Science technology',
  42: 'Psychology',
  43: 'Law enforcement and firefighting',
  44: 'Public administration and social work',
  45: 'Social sciences',
  46: 'Construction trades',
  47: 'Mechanics and repair',
  48: 'Precision production',
  49: 'Transportation',
  50: 'Visual and performing arts',
  51: 'Health professions',
  52: 'Business',
  54: 'History',
};

/** The federal families of programs (two-digit CIP codes), by label. */
export const FIELDS_OF_STUDY = Object.entries(LABELS)
  .map(([id, label]) => ({ id, label }))
  .sort((a, b) => (a.label < b.label ? -1 : 1));

export const fieldLabel = (id) => LABELS[id];
