import { ascending } from '../../../core/order.js';
import { foldText } from '../../../core/search/normalize.js';
import { sportNamed, TEAM_NAMES } from '../../../core/sports.js';
import { parseText } from '../cells.js';
import { teams } from '../sources.js';
import { group } from './readers.js';

// The survey's spellings vary by release. The first that fits decides.
const SPELLINGS = [
  [/track.*combined/, TEAM_NAMES.allTrack],
  [/\b(x|cross) country/, 'Cross country'],
  [/track.*indoor|indoor track/, TEAM_NAMES.indoor],
  [/track.*outdoor|outdoor track/, TEAM_NAMES.outdoor],
  [/swimming.*diving/, TEAM_NAMES.swimAndDive],
  [/^other/, TEAM_NAMES.unnamed],
];

/** A sport that is new to the survey keeps the survey's name. */
function parseSport(cell) {
  const folded = foldText(cell);
  const [, name] = SPELLINGS.find(([pattern]) => pattern.test(folded)) ?? [];
  return name ?? sportNamed(cell)?.label ?? parseText(cell);
}

const listed = teams.each(
  group({
    sport: teams.column('SPORTS', parseSport),
    men: teams.number('PARTIC_MEN'),
    women: teams.number('PARTIC_WOMEN'),
    coedMen: teams.number('PARTIC_COED_MEN'),
    coedWomen: teams.number('PARTIC_COED_WOMEN'),
  })
);

/** `athletics.teams`. Some releases list sports in which nobody took part. */
export const rosters = (rows) =>
  listed(rows)
    .map(({ sport, men, women, coedMen, coedWomen }) => ({
      sport,
      men: men + coedMen || null,
      women: women + coedWomen || null,
      isCoed: coedMen + coedWomen > 0,
    }))
    .filter(({ sport, men, women }) => sport && (men || women))
    .sort((a, b) => ascending(a.sport, b.sport));
