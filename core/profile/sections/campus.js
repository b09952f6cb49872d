import { hasCoordinates } from '../../geo.js';
import { milesFromHome } from '../home.js';
import { placeOf } from '../identity.js';
import { sentences } from '../phrases.js';
import {
  ask,
  breakdown,
  facts,
  isReported,
  links,
  tiles,
  told,
  webLink,
} from './blocks.js';

function settingInWords(college) {
  const { locale } = college.campus;
  const place = placeOf(college);
  if (college.academics.onlineOnly)
    return `It teaches only online, from offices in ${place}.`;
  if (!locale) return `The campus is in ${place}.`;
  // A campus can be suburban in a place that is itself a city.
  if (college.setting === 'suburb')
    return `The campus is in ${place}, ${locale.replace('Suburb', 'in the suburbs')}.`;
  const article = /countryside/i.test(locale) ? 'in the' : 'a';
  return `The campus is in ${place}, ${article} ${locale.toLowerCase()}.`;
}

export function addressOf({ city, state, campus: { address, zip } }) {
  const town = [city, [state, zip].filter(Boolean).join(' ')];
  return [address, ...town].filter(Boolean).join(', ');
}

function addressLink(college) {
  const place = `${college.name}, ${addressOf(college)}`;
  return {
    label: addressOf(college),
    detail: 'Open in maps',
    icon: 'place',
    place,
    url: `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(place)}`,
  };
}

const phoneLink = ({ campus: { phone } }) => ({
  label: phone?.replace(/(\d{3})(\d{3})(\d{4})/, '($1) $2-$3'),
  detail: 'Call the main number',
  icon: 'call',
  url: phone && `tel:+1${phone}`,
});

const branchLink = (branch) => ({
  label: branch.name,
  detail: `A branch in ${placeOf(branch)}, not on the map`,
  icon: 'account-balance',
  collegeId: branch.id,
});

/** What a visitor needs on arriving. The federal files give no admissions office's own number. */
export function arrivalLinks(college) {
  const { url } = college.admissions;
  return [
    addressLink(college),
    url
      ? webLink('Admissions office', url)
      : webLink('Website', college.website),
    { ...phoneLink(college), detail: 'Main number: ask for admissions' },
  ].filter((link) => link.url);
}

function fromHome({ college, aboutMe, readFrom }) {
  if (college.academics.onlineOnly || !hasCoordinates(college)) return null;
  const miles = milesFromHome(college, aboutMe);
  if (miles === null)
    return ask('home', 'Add your ZIP code to see how far it is');
  const figure = readFrom(
    { ...college, milesFromHome: miles },
    'milesFromHome'
  );
  return [
    tiles(null, [{ ...figure, qualifier: 'in a straight line' }]),
    told('home', { zip: aboutMe.zip }),
  ];
}

export function campus(context) {
  const { college, read } = context;
  const religion = read('campus.religion');
  return {
    lead: settingInWords(college),
    detail: sentences(
      college.campus.placedByZip &&
        !college.academics.onlineOnly &&
        'The map and distances use the middle of its ZIP code.'
    ),
    blocks: [
      links(
        addressLink(college),
        phoneLink(college),
        webLink('Website', college.website),
        ...college.campus.unmappedBranches.map(branchLink)
      ),
      fromHome(context),
      facts(null, [
        read('campus.locale'),
        (isReported(religion) || college.type === 'private_nonprofit') &&
          religion,
      ]),
      breakdown('groups', read('campus.services'), (items) => ({
        groups: [{ items }],
      })),
      college.lat !== null &&
        !college.academics.onlineOnly && { type: 'nearby', college },
    ],
  };
}
