import { fieldMixOf } from './kinds.js';

const TEST_CODES = { required: 1, optional: 5, blind: 3 };
const NET_PRICE_BY_INCOME = [0.6, 0.68, 0.88, 1.2, 1.5];
const GENEROUS_NET_PRICE_BY_INCOME = [-0.06, 0, 0.2, 0.6, 2.1];

const tens = (value) => Math.round(value / 10) * 10;

function identity(college) {
  const { has, name, site } = college;
  return {
    UNITID: college.id,
    INSTNM: name,
    ALIAS: college.alias,
    ADDR: `${college.number * 25} College Avenue`,
    CITY: college.city,
    STABBR: college.state,
    INSTURL: site,
    PREDDEG: college.PREDDEG,
    ICLEVEL: college.ICLEVEL,
    CONTROL: college.CONTROL,
    REGION: college.kind === 'academy' ? 0 : 1,
    CURROPER: Number(!has('closed')),
    ACCREDAGENCY: 'Sample Commission on Colleges',
    HBCU: Number(has('hbcu')),
    HSI: Number(has('hsi')),
    TRIBAL: Number(has('tribal')),
    WOMENONLY: Number(has('womens')),
    DISTANCEONLY: Number(has('online')),
    RELAFFIL: (has('catholic') && 30) || (has('baptist') && 54) || null,
    ...(college.kind !== 'branch' && {
      LATITUDE: college.lat,
      LONGITUDE: college.lon,
      LOCALE: college.locale,
    }),
    ...(college.kind === 'graduate' && { GRADS: 640 }),
  };
}

export function admission({ admits, tests, sat, size }) {
  const range = (stem, mid, spread, top) => ({
    [`${stem}25`]: mid - spread,
    [`${stem}50`]: mid,
    [`${stem}75`]: Math.min(top, mid + spread),
  });
  return {
    ADM_RATE: admits,
    ADMCON7: TEST_CODES[tests],
    OPENADMP: size && (admits ? 2 : 1),
    ...(sat && {
      ...range('SATVR', tens(sat / 2), 50, 800),
      ...range('SATMT', sat - tens(sat / 2), 60, 800),
      ...range('ACTCM', Math.round((sat - 330) / 35), 2, 36),
    }),
  };
}

function price({ has, tuition, program, charges, size, site, CONTROL }) {
  if (!tuition) return {};
  const attendance = tuition + (charges?.roomBoard ?? 8000) + 2400;
  const average = tens(attendance * (CONTROL === 2 ? 0.45 : 0.62));
  const suffix = CONTROL === 1 ? 'PUB' : 'PRIV';
  const byIncome = (
    has('generous') ? GENEROUS_NET_PRICE_BY_INCOME : NET_PRICE_BY_INCOME
  )
    // Small schools have too few families in the top brackets to report.
    .slice(0, size < 700 ? 3 : 5)
    .map((factor, index) => [
      `NPT4${index + 1}_${suffix}`,
      tens(average * factor),
    ]);
  return {
    ...(program
      ? {
          CIPTITLE1: program,
          MTHCMP1: 14,
          TUITIONFEE_PROG: tuition,
          CIPTFBS1: tuition + 1900,
        }
      : {
          TUITIONFEE_IN: charges.inDistrict,
          TUITIONFEE_OUT: charges.outOfState,
        }),
    ...(size && {
      [program ? 'COSTT4_P' : 'COSTT4_A']: attendance,
      [`NPT4_${suffix}`]: average,
      ...Object.fromEntries(byIncome),
      NPCURL: `${site}/net-price`,
    }),
  };
}

function results({ graduates, strength, size, tuition, ICLEVEL }) {
  const length = ICLEVEL === 1 ? '4' : 'L4';
  return {
    [`C150_${length}`]: graduates ?? 'PS',
    [`D150_${length}`]: Math.round(size / 5),
    [`C100_${length}`]: graduates && graduates * 0.78,
    [`RET_FT${length}`]: 0.5 + strength / 2,
    [`RET_FT${length}_POOLED_SUPP`]: 0.5 + strength / 2,
    [`TRANS_${length}`]: (1 - strength) / 4,
    C150_4_PELL: ICLEVEL === 1 ? graduates && graduates * 0.92 : null,
    MD_EARN_WNE_P6: tens(22000 + strength * 48000),
    MD_EARN_WNE_P10: tens(25000 + strength * 66000),
    ...(tuition && {
      PCTPELL: 0.65 - strength / 2,
      PCTFLOAN: 0.7 - strength / 2,
      GRAD_DEBT_MDN: ICLEVEL === 1 ? tens(31000 - strength * 14000) : 9500,
    }),
  };
}

function students(college) {
  const { has, size, strength, livingIn } = college;
  const women = has('womens') ? 1 : 0.45 + (size % 7) / 40;
  const black = has('hbcu') ? 0.66 : 0.09;
  const hispanic = has('hsi') ? 0.48 : 0.11;
  return {
    UGDS: size,
    GRADS: livingIn && size > 3000 ? tens(size * 0.27) : null,
    UGDS_WOMEN: women,
    UGDS_MEN: 1 - women,
    UGDS_WHITE: 0.82 - black - hispanic,
    UGDS_BLACK: black,
    UGDS_HISP: hispanic,
    UGDS_ASIAN: 0.08,
    UGDS_2MOR: 0.04,
    UGDS_UNKN: 0.02,
    UGDS_NRA: 0.04,
    PPTUG_EF: livingIn ? (1 - strength) / 4 : 0.55,
    UG25ABV: livingIn ? (1 - strength) / 5 : 0.4,
    FIRST_GEN: 0.6 - strength / 2,
    STUFACR: Math.round(26 - strength * 18),
    PFTFAC: 0.3 + strength / 2,
    ...Object.fromEntries(
      Object.entries(fieldMixOf(college)).map(([id, share]) => [
        `PCIP${id}`,
        share,
      ])
    ),
  };
}

/** An invented college's row in the Scorecard file. */
export function scorecardRow(college) {
  return {
    ...identity(college),
    ...admission(college),
    ...price(college),
    ...(college.size && { ...results(college), ...students(college) }),
  };
}
