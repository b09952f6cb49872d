// Parts of the country as students name them. The first name is the label.
export const REGIONS = [
  ['New England', 'CT ME MA NH RI VT'],
  ['Northeast, North East', 'CT ME MA NH RI VT NJ NY PA'],
  ['Mid-Atlantic', 'NY NJ PA DE MD DC VA WV'],
  ['East Coast', 'ME NH MA RI CT NY NJ PA DE MD DC VA NC SC GA FL'],
  ['Midwest, Mid West', 'IL IN IA KS MI MN MO NE ND OH SD WI'],
  ['South', 'AL AR DE DC FL GA KY LA MD MS NC OK SC TN TX VA WV'],
  ['Southeast, South East', 'AL AR FL GA KY LA MS NC SC TN VA WV'],
  ['Carolinas', 'NC SC'],
  ['Southwest, South West', 'AZ NM OK TX'],
  ['West', 'AK AZ CA CO HI ID MT NV NM OR UT WA WY'],
  ['West Coast', 'CA OR WA'],
  ['Pacific Northwest, PNW, Northwest', 'ID OR WA'],
].map(([names, states]) => ({
  names: names.split(', '),
  states: states.split(' '),
}));

/** Parts of a state, as a city and the miles around it. */
export const STRETCHES = new Map(
  [
    ['socal, so cal, southern california', 'los angeles ca', 130],
    ['norcal, northern california', 'san francisco ca', 160],
    ['upstate new york, upstate ny', 'syracuse ny', 150],
    ['south florida', 'miami fl', 80],
  ].flatMap(([names, ...stretch]) =>
    names.split(', ').map((name) => [name, stretch])
  )
);

/** What people call a city, and the city with its state. */
export const CITY_NICKNAMES = new Map(
  Object.entries({
    'new york ny': 'nyc, new york city',
    'washington dc': 'dc, washington dc, dmv',
    'los angeles ca': 'la',
    'san francisco ca': 'sf, san fran, bay, sf bay',
    'san jose ca': 'silicon valley',
    'philadelphia pa': 'philly',
    'minneapolis mn': 'twin cities',
    'las vegas nv': 'vegas',
    'atlanta ga': 'atl',
    'new orleans la': 'nola',
    'dallas tx': 'dfw',
    'salt lake city ut': 'salt lake',
    'oklahoma city ok': 'okc',
    'saint louis mo': 'stl',
    'portland or': 'pdx',
    'indianapolis in': 'indy',
    'cincinnati oh': 'cincy',
    'chicago il': 'chicagoland',
  }).flatMap(([city, names]) => names.split(', ').map((name) => [name, city]))
);
