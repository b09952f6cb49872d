import assert from 'node:assert/strict';
import { test } from 'node:test';
import { similarColleges } from '../../../core/catalogue/college.js';
import { restsOnFew } from '../../../core/profile/fewPeople.js';
import { buildCatalogue } from '../../../server/catalogue/build.js';
import {
  buildSample,
  sampleFiles,
} from '../../../server/catalogue/sample/index.js';
import { federalFolder, rowsWith } from '../../support/federalFiles.js';

/** The first college, after changing some of its cells in one file. */
async function collegeWith(t, cells, file = 'scorecard.csv') {
  const folder = await federalFolder(t, { [file]: rowsWith(file, cells) });
  return (await buildCatalogue(folder)).colleges[0];
}

test('a missing or suppressed figure is null, and a real 0 stays', async (t) => {
  for (const gap of ['PS', 'PrivacySuppressed', 'NULL', 'NA', '', ' ']) {
    assert.equal((await collegeWith(t, { C150_4: gap })).gradRate, null, gap);
  }
  assert.equal((await collegeWith(t, { C150_4: 0 })).gradRate, 0);
  for (const gap of ['.', -1, -2, -3]) {
    const { housing } = await collegeWith(t, { ROOMCAP: gap }, 'ic2023.csv');
    assert.equal(housing.beds, null);
  }
});

test('a name loses a dangling dash, and keeps one inside it', async (t) => {
  const { name } = await collegeWith(t, { INSTNM: 'Elm College - North  - ' });
  assert.equal(name, 'Elm College - North');
});

test('a college that gives mostly certificates is not thereby a trade school', async (t) => {
  const levelWith = async (cells) =>
    (await collegeWith(t, { PREDDEG: 1, ...cells })).level;
  assert.equal(await levelWith({ CCBASIC: 2 }), 'two_year');
  assert.equal(await levelWith({ CCBASIC: 18 }), 'four_year');
  assert.equal(await levelWith({ CCBASIC: 11 }), 'certificate');
  assert.equal(
    await levelWith({ CCBASIC: 2, TUITIONFEE_IN: 'NA' }),
    'certificate'
  );
});

test('a two-year college’s Pell graduation rate is read where the file has it', async (t) => {
  const { outcomes } = await collegeWith(t, {
    C150_4_PELL: 'NA',
    C150_L4_PELL: 0.31,
  });
  assert.equal(outcomes.gradRatePell, 0.31);
});

test('retention rests on few where its pooled rate is withheld or has a small count', async (t) => {
  for (const [cells, isFew] of [
    [{ RET_FT4_POOLED_SUPP: 'PS' }, true],
    [{ RET_FT4_POOLED_SUPP: 'NA', RET_FTL4_POOLED_SUPP: 'PS' }, false],
    [{ RET_FT4_POOLED_SUPP: 0.8, RET_FT_DEN4_POOLED: 29 }, true],
    [{ RET_FT4_POOLED_SUPP: 0.8, RET_FT_DEN4_POOLED: 30 }, false],
  ]) {
    const college = await collegeWith(t, cells);
    assert.equal(restsOnFew(college, 'outcomes.retention'), isFew);
  }
});

test('a net price may be negative or zero', async (t) => {
  const college = await collegeWith(t, {
    NPT41_PUB: -1200,
    NPT42_PUB: 0,
    NPT43_PUB: 'NA',
    NPT44_PUB: -2,
  });
  assert.deepEqual(Object.values(college.netPriceByIncome).slice(0, 4), [
    -1200,
    0,
    null,
    -2,
  ]);
});

test('coordinates are null where missing, (0, 0) or off the globe', async (t) => {
  for (const [LATITUDE, LONGITUDE] of [
    [0, 0],
    ['NA', -80],
    [140, -80],
  ]) {
    const { lat, lon } = await collegeWith(t, { LATITUDE, LONGITUDE });
    assert.deepEqual([lat, lon], [null, null]);
  }
  const samoa = await collegeWith(t, { LATITUDE: -14.32, LONGITUDE: -170.74 });
  assert.deepEqual([samoa.lat, samoa.lon], [-14.32, -170.74]);
});

test('in-state tuition is not the in-district price', async (t) => {
  const college = await collegeWith(t, { CHG2AY3: 15000 }, 'ic2023_ay.csv');
  assert.equal(college.tuitionIn, 15000);
  assert.equal(college.costs.tuitionInDistrict, 12400);
  assert.equal(college.districtDiscount, 2600);
  assert.equal((await collegeWith(t, {})).districtDiscount, 0);
});

test('campuses with one federal aid id share its records, whatever NUMBRANCH says', async (t) => {
  const ids = ['001535', '001535', '002025', 'NA'];
  const folder = await federalFolder(t, {
    'scorecard.csv': sampleFiles()['scorecard.csv'].map((row, at) => ({
      ...row,
      NUMBRANCH: 1,
      OPEID6: ids[at] ?? 'NA',
    })),
  });
  const sharing = (await buildCatalogue(folder)).colleges.filter(
    ({ campus }) => campus.sharesAidRecords && !campus.mainCampusId
  );
  assert.deepEqual(
    sharing.map(({ id }) => id),
    ['900001', '900002']
  );
});

test('a college’s prices never mix two files', async (t) => {
  const folder = await federalFolder(t, {
    'scorecard.csv': rowsWith('scorecard.csv', { ROOMBOARD_ON: 9999 }),
    'ic2023_ay.csv': rowsWith('ic2023_ay.csv', { CHG5AY3: '.' }),
  });
  assert.equal((await buildCatalogue(folder)).colleges[0].roomBoard, null);
});

test('either file can say that a college has closed', async (t) => {
  assert.equal((await collegeWith(t, {})).closed, false);
  assert.equal((await collegeWith(t, { CURROPER: 0 })).closed, true);
  assert.equal(
    (await collegeWith(t, { CYACTIVE: 3 }, 'hd2023.csv')).closed,
    true
  );
});

test('what would mislead is left out', async (t) => {
  const college = await collegeWith(t, {
    TRANS_4: 0,
    UGDS: 0,
    RELAFFIL: 109,
    LOCALE: -3,
  });
  assert.equal(college.outcomes.transferRate, null);
  assert.equal(college.demographics.women, null);
  const { satMid } = await collegeWith(t, { SATMT50: '.' }, 'adm2023.csv');
  assert.equal(satMid, null);
  assert.equal(college.campus.religion, null);
  assert.equal(college.setting, null);
  assert.equal(college.housing.firstYearsLiveIn, null);
});

test('text that colleges typed is tidied', async (t) => {
  const college = await collegeWith(t, {
    CITY: 'West  Bend',
    ALIAS: 'A | B, C;D  E F|A',
    INSTURL: 'www.example.edu/a b and www.example.org',
    NPCURL: 'javascript:alert(1)',
    ZIP: '21394301',
  });
  assert.equal(college.city, 'West Bend');
  assert.deepEqual(college.aliases, ['A', 'B', 'C', 'D', 'E F']);
  assert.equal(college.website, 'https://www.example.edu/a%20b');
  assert.equal(college.costs.calculatorUrl, null);
  assert.equal(college.campus.zip, '02139');
});

test('a graduation rate says how long it allows', async (t) => {
  const spanWith = async (cells) => {
    const { level, outcomes } = await collegeWith(t, cells);
    return [level, outcomes.gradRateSpan];
  };
  const twoYear = { PREDDEG: 2, CCBASIC: 14 };
  assert.deepEqual(await spanWith({}), ['four_year', 'six_years']);
  assert.deepEqual(await spanWith({ PREDDEG: 2, CCBASIC: 18 }), [
    'four_year',
    'by_degree',
  ]);
  assert.deepEqual(await spanWith(twoYear), ['two_year', 'by_degree']);
  assert.deepEqual(await spanWith({ ...twoYear, C150_4: 'NA', C150_L4: 0.3 }), [
    'two_year',
    'three_years',
  ]);
});

test('a rate from a handful of people enters no median', async (t) => {
  const ratesAmongPublic = async (D150_4) => {
    const { meta, colleges } = await buildCatalogue(
      await federalFolder(t, {
        'scorecard.csv': rowsWith('scorecard.csv', { D150_4 }),
      })
    );
    return similarColleges(meta, colleges[0]).figures.gradRate.count;
  };
  assert.equal(await ratesAmongPublic(29), (await ratesAmongPublic(30)) - 1);
});

test('with no campus file, a branch is placed by its ZIP code and says so', async (t) => {
  const folder = await federalFolder(t, {
    'campuses2023.csv': null,
    'scorecard.csv': sampleFiles()['scorecard.csv'].map((row) => ({
      ...row,
      ZIP: '43055-1797',
    })),
  });
  const placed = (await buildCatalogue(folder)).colleges.filter(
    ({ campus }) => campus.placedByZip
  );
  assert.deepEqual(
    placed.map(({ id, lat, lon }) => [id, Math.round(lat), Math.round(lon)]),
    [['90000101', 40, -82]]
  );
});

test('medians are of open colleges of one level and type', () => {
  const { meta, colleges } = buildSample();
  const find = (id) => colleges.find((college) => college.id === id);
  const community = similarColleges(meta, find('sample-03'));
  assert.equal(community.count, 6);
  assert.deepEqual(community.figures.gradRate, { median: 0.29, count: 6 });
  assert.equal(community.figures.satMid, undefined);
  assert.equal(similarColleges(meta, find('sample-02')).count, 15);
  assert.equal(similarColleges(meta, find('sample-05')), null);
});

test('a branch takes its place from the campus file', () => {
  const branch = buildSample().colleges.find(({ id }) => id === 'sample-05');
  assert.deepEqual(
    [branch.lat, branch.setting, branch.campus.mainCampusId],
    [40.07, 'city', 'sample-01']
  );
});

test('a year in a name that the department didn’t give is not claimed', async (t) => {
  const folder = await federalFolder(t, {
    'ic2023_ay.csv': null,
    'prices saved 2026.csv': sampleFiles()['ic2023_ay.csv'],
  });
  const [{ costs }] = (await buildCatalogue(folder)).colleges;
  assert.equal(costs.year, null);
  assert.deepEqual(costs.trend.at(-1), {
    year: 'Latest',
    inState: 12400,
    outOfState: 37200,
  });
});
