// An invented college's rows in the IPEDS and EADA files; null where it has none.
import { admission } from './scorecardRow.js';

const yes = (condition) => Number(Boolean(condition));

export const directoryRow = ({ kind, site, number }) =>
  kind !== 'branch' && {
    CYACTIVE: 1,
    GENTELE: 2025550100 + number,
    ADMINURL: `${site}/admissions`,
    APPLURL: `${site}/apply`,
    FAIDURL: `${site}/aid`,
  };

export function offeringsRow({
  kind,
  size,
  strength,
  livingIn,
  charges,
  program,
  CONTROL,
  PREDDEG,
}) {
  if (kind === 'branch') return null;
  const conference = livingIn ? (size > 9000 ? 111 : 368) : null;
  return {
    CALSYS: program ? 7 : 1,
    LEVEL3: yes(PREDDEG === 2),
    LEVEL5: yes(PREDDEG === 3),
    LEVEL7: yes(PREDDEG === 3 && size > 3000),
    LEVEL17: yes(PREDDEG === 3 && size > 9000),
    LEVEL18: yes(PREDDEG === 4),
    SLO5: yes(livingIn && size > 4000),
    SLO6: yes(livingIn),
    CREDITS3: yes(size && !program),
    STUSRV2: 1,
    STUSRV3: yes(!program),
    STUSRV4: 1,
    STUSRV8: yes(size > 9000),
    ASSOC1: yes(livingIn),
    CONFNO1: conference,
    CONFNO2: conference,
    ROOM: livingIn ? 1 : 2,
    ROOMCAP: livingIn ? Math.round(size * (CONTROL === 2 ? 0.85 : 0.35)) : null,
    ALLONCAM: livingIn && size < 2000 ? 1 : 2,
    BOARD: livingIn ? 2 : 3,
    ROOMAMT: charges?.roomBoard && charges.roomBoard - 5600,
    BOARDAMT: charges?.roomBoard && 5600,
    APPLFEEU: livingIn && strength > 0.6 ? 65 : 0,
    TUITPL1: yes(CONTROL === 1 && size > 20000),
    TUITPL2: 0,
    TUITPL3: 1,
  };
}

export function pricesRow({ kind, tuition, charges }) {
  if (!charges || kind === 'branch') return null;
  const trend = [0.9, 0.93, 0.96, 1].flatMap((factor, step) => [
    [`CHG2AY${step}`, Math.round(tuition * factor)],
    [`CHG3AY${step}`, Math.round(charges.outOfState * factor)],
  ]);
  return {
    ...Object.fromEntries(trend),
    CHG1AY3: charges.inDistrict,
    CHG4AY3: 1200,
    CHG5AY3: charges.roomBoard,
    CHG6AY3: charges.roomBoard && 2300,
    CHG7AY3: 13400,
    CHG8AY3: 3600,
    CHG9AY3: 4100,
  };
}

export const programPricesRow = ({ program }) =>
  program && { MTHCMP1: 14, CHG5PY3: null, CHG7PY3: 14 * 950 };

export function admissionsRow(college) {
  const { admits, size, sat } = college;
  if (!admits) return null;
  const admitted = Math.round(size * 0.7);
  const selective = admits < 0.5;
  return {
    ...admission(college),
    APPLCN: Math.floor((admitted * 1e3) / Math.round(admits * 1e3)),
    ADMSSN: admitted,
    ENRLT: Math.round(size / 4),
    SATNUM: sat && Math.round((size / 4) * 0.44),
    ACTNUM: sat && Math.round((size / 4) * 0.27),
    SATPCT: sat && 44,
    ACTPCT: sat && 27,
    ADMCON1: 1,
    ADMCON2: 5,
    ADMCON3: 1,
    ADMCON5: selective ? 1 : 3,
    ADMCON11: selective ? 1 : 5,
    ADMCON12: 3,
  };
}

export function athleticsRow({ livingIn, size, has }) {
  if (!livingIn) return null;
  const large = size > 9000;
  const athletes = Math.min(420, Math.round(size / 7));
  return {
    CLASSIFICATIONCODE: large ? 1 : 7,
    UNDUP_CT_PARTIC_MEN: has('womens') ? 0 : athletes,
    UNDUP_CT_PARTIC_WOMEN: Math.round(athletes * 0.85),
    EFTOTALCOUNT: Math.round(size * 0.94),
    STUDENTAID_TOTAL: large ? size * 450 : 0,
  };
}

// [sport, men, women, the fewest students with which a college has it]
const TEAMS = [
  ['Basketball', 15, 14, 0],
  ['Soccer', 28, 26, 0],
  ['Volleyball', null, 16, 1000],
  ['Baseball', 36, null, 1500],
  ['Softball', null, 21, 1500],
  ['Swimming and Diving', 24, 27, 3500],
  ['Football', 104, null, 5000],
];

export function teamRows({ kind, livingIn, size, number, has }) {
  // The service academies don't file.
  if (!livingIn || kind === 'academy') return null;
  const running =
    number % 2
      ? ['All Track Combined', 62, 58, 0]
      : ['Track and Field, X-Country', 13, 12, 0];
  return [...TEAMS, running]
    .filter(([, , , fewest]) => size >= fewest)
    .map(([sport, men, women]) => ({
      SPORTS: sport,
      PARTIC_MEN: has('womens') ? null : men,
      PARTIC_WOMEN: women,
      PARTIC_COED_MEN: 0,
      PARTIC_COED_WOMEN: 0,
    }));
}

const firstYearsOf = ({ size }) => Math.round(size / 4);

export function grantsRow(college) {
  const { size, tuition, livingIn, CONTROL } = college;
  if (!size) return null;
  const firstYears = Math.round(firstYearsOf(college) * 0.95);
  const usualShare = livingIn ? (CONTROL === 2 ? 0.93 : 0.55) : 0.12;
  const holders = tuition ? Math.round(firstYears * usualShare) : 0;
  return {
    SCUGFFN: firstYears,
    IGRNT_N: holders,
    IGRNT_P: Math.round((holders / firstYears) * 100),
    IGRNT_A: holders ? Math.round(tuition * 0.45) : null,
  };
}

export function homesRow(college) {
  if (!college.size) return null;
  const firstYears = firstYearsOf(college);
  const inState = Math.round(firstYears * (college.CONTROL === 2 ? 0.35 : 0.8));
  const abroad = Math.round(firstYears * 0.04);
  return {
    EFUG1ST: firstYears,
    RMINSTTN: inState,
    RMOUSTTN: firstYears - inState - abroad,
    RMFRGNCN: abroad,
    RMUNKNWN: 0,
  };
}
