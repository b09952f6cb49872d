import { TEAM_NAMES, teamsFor } from '../../sports.js';
import { listInWords } from '../../words.js';
import { inYearOf, playersInWords, teamAnswer } from '../answers.js';
import { partOf } from '../figures/index.js';
import { commaList, sentences, shareInWords } from '../phrases.js';
import {
  answers,
  ask,
  breakdown,
  gap,
  missingFile,
  facts,
  hundred,
  isReported,
  split,
  tiles,
} from './blocks.js';

const LEAGUES = {
  CCCAA: 'California’s community college league',
  NWAC: 'the Northwest’s community college league',
};

function levelInWords({ division, associations }) {
  if (LEAGUES[division])
    return `Its teams play in ${LEAGUES[division]}, the ${division}.`;
  if (division === 'Independent' && associations.length === 0)
    return 'Its teams play as independents.';
  if (division?.includes('Division'))
    return `Its teams play in ${division.replace(/-F[BC]S| with(out)? football/, '')}.`;
  const bodies =
    division && division !== 'Independent' ? [division] : associations;
  return bodies.length > 0
    ? `Its teams play in the ${listInWords(bodies)}.`
    : null;
}

function byConference(conferences) {
  const names = [...new Set(conferences.map(({ name }) => name))];
  return {
    groups: names.map((label) => ({
      label,
      icon: 'emoji-events',
      items: conferences
        .filter(({ name }) => name === label)
        .map(({ sport }) => sport),
    })),
  };
}

const rosterNote = ({ sport, isCoed }) =>
  commaList(
    isCoed && 'coed',
    sport === TEAM_NAMES.allTrack && 'counted again each season'
  );

function everyTeam({ college, meta, aboutMe, read }) {
  const whole = read('athletics.teams');
  if (!isReported(whole))
    return missingFile(meta, 'teams', 'the list of teams') || gap(whole.label);
  const own = teamsFor(college, aboutMe);
  const others = whole.value.filter((row) => !own.includes(row));
  return {
    type: 'teams',
    title: 'Varsity teams',
    caption: `Roster sizes${inYearOf(college, meta, 'teams')}.`,
    figure: whole,
    figures: [...own, ...others].map((row) => ({
      ...partOf(whole, {
        key: row.sport,
        label: row.sport,
        format: 'number',
        value: row.women + row.men,
        qualifier: rosterNote(row),
        meaning: `How many took part in ${row.sport.toLowerCase()}. ${whole.meaning}`,
      }),
      text: listInWords(
        ['women', 'men']
          .filter((side) => row[side])
          .map((side) => playersInWords(row, side))
      ),
      women: row.women,
      men: row.men,
      isOwn: own.includes(row),
    })),
  };
}

export function athletics(context) {
  const { college, meta, aboutMe, read } = context;
  const own = teamAnswer(college, meta, aboutMe);
  const ownTeam = own && answers('Your sport', 'sport', [own]);
  const hasTeams = college.athletics.teams.length > 0;
  const [athletes, share, conferences] = [
    'athletes',
    'athleteShare',
    'athletics.conferences',
  ].map(read);
  const level = levelInWords(college.athletics);
  if (!level && !isReported(athletes) && !hasTeams)
    return { nothing: 'varsity sports', blocks: [ownTeam] };

  const playing =
    share.value > 0 &&
    !share.isFew &&
    `${shareInWords(share.value, 'full-time undergraduates', ['plays', 'play'])} a varsity sport.`;
  return {
    lead: level ?? (playing || 'It has varsity teams.'),
    detail: sentences(level && playing),
    blocks: [
      ownTeam ||
        (hasTeams && ask('sport', 'Add a sport to see its team first')),
      everyTeam(context),
      share.value >= 0.01 &&
        !share.isFew &&
        hundred('Of 100 full-time undergrads', [
          {
            mark: 'full',
            from: share,
            label: 'on a varsity team',
            meaning: 'How many in 100 play on at least one varsity team.',
          },
          {
            mark: 'empty',
            label: 'not on one',
            meaning:
              'Everyone else. Many of them may play club or intramural sports.',
          },
        ]),
      split(`${athletes.text} varsity athletes`, [
        read('athletics.women'),
        read('athletics.men'),
      ]),
      breakdown('groups', conferences, (all) => ({
        ...byConference(all),
        caption:
          conferences.year &&
          `As of ${conferences.year}. Colleges change conferences.`,
      })),
      facts(null, [
        read('athletics.division'),
        college.athletics.associations.length > 0 &&
          read('athletics.associations'),
      ]),
      tiles(null, [read('athletics.aid')]),
    ],
  };
}
