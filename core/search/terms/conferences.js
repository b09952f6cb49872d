import { foldText } from '../normalize.js';

/** What people call a conference, by its name in the federal data. The first is its label. */
const KNOWN_AS = {
  'Ivy Group': 'Ivy League, Ivy Leagues, Ivy, Ivies',
  'Big Ten Conference': 'Big Ten, Big 10, Big10, B1G',
  'Big Twelve Conference': 'Big 12, Big Twelve, Big12, Big XII',
  'Southeastern Conference': 'SEC',
  'Atlantic Coast Conference': 'ACC',
  'Pacific-12 Conference': 'Pac-12, Pac12, Pac Twelve',
  'Big East Conference': 'Big East',
  'Big West Conference': 'Big West',
  'Big Sky Conference': 'Big Sky',
  'Big South Conference': 'Big South',
  'American Athletic Conference': 'American Athletic, AAC',
  'America East': 'America East',
  'Atlantic 10 Conference': 'Atlantic 10, Atlantic Ten, A10, A-10',
  'Atlantic Sun Conference': 'Atlantic Sun, ASUN',
  'Colonial Athletic Association': 'CAA',
  'Conference USA': 'Conference USA, C-USA',
  'Metro Atlantic Athletic Conference': 'MAAC',
  'Mid-Eastern Athletic Conference': 'MEAC',
  'Mountain West Conference': 'Mountain West',
  'Southern Conference': 'Southern Conference, SoCon',
  'Southwestern Athletic Conference': 'SWAC',
  'Sun Belt Conference': 'Sun Belt',
  'Western Athletic Conference': 'WAC',
  'Mid-American Conference': 'Mid-American Conference, MAC Conference',
  'Minnesota Intercollegiate Athletic Conference': 'MIAC',
  'New England Small College Athletic Conference': 'NESCAC',
  "New England Women's & Men's Athletic Conference": 'NEWMAC',
  'New Jersey Athletic Conference': 'NJAC',
  'Old Dominion Athletic Conference': 'ODAC',
  'Pennsylvania State Athletic Conference': 'PSAC',
  'Southern California Intercollegiate Athletic Conference': 'SCIAC',
  'State University of New York Athletic Conference': 'SUNYAC',
  'University Athletic Association': 'University Athletic Association, UAA',
  'Upstate Collegiate Athletic Association': 'Liberty League',
  'Wisconsin Intercollegiate Athletic Conference': 'WIAC',
};

const ENDS_A_FULL_NAME = / (conference|league|association)$/;

const member = (name, label) => ({
  label,
  test: ({ conferences }) => conferences.includes(name),
});

/** Returns a function from a folded phrase to the term for that conference, if it names one. */
export function createConferenceFinder(colleges) {
  const byNickname = new Map(
    Object.entries(KNOWN_AS).flatMap(([name, list]) => {
      const nicknames = list.split(', ');
      const term = member(name, nicknames[0]);
      return nicknames.map((nickname) => [foldText(nickname), term]);
    })
  );
  let byFullName;
  const readFullNames = () =>
    new Map(
      [...new Set(colleges.flatMap(({ conferences }) => conferences))].map(
        (name) => [foldText(name).replace(/^the /, ''), member(name, name)]
      )
    );

  return (phrase) =>
    byNickname.get(phrase) ??
    (ENDS_A_FULL_NAME.test(phrase)
      ? (byFullName ??= readFullNames()).get(phrase)
      : undefined);
}
