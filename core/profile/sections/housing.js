import { formatMoney } from '../../format.js';
import { studentNoun } from '../identity.js';
import { sentences, shareInWords } from '../phrases.js';
import { bars, checks, isReported, meters, note, tiles } from './blocks.js';

// Zero is how an academy says that it doesn't charge.
const isFree = ({ roomBoard, housing: { room, board, roomAndBoard } }) =>
  !roomBoard && (roomAndBoard === 0 || (room === 0 && board === 0));

/** The price is the college's budget for aid, which it sets even for what it doesn't sell. */
function onCampusInWords({ roomBoard, housing }) {
  const price = formatMoney(roomBoard);
  if (housing.offered === false) {
    return {
      lead: `It has no housing of its own, but budgets ${price} a year for a room and food.`,
      detail: 'It lists that as a price on campus, so ask who runs the rooms.',
    };
  }
  if (housing.mealPlan === false) {
    return {
      lead: `A room on campus and your own food come to about ${price} a year.`,
      detail: 'There is no meal plan, so the food is the college’s estimate.',
    };
  }
  return { lead: `A room and meals on campus cost ${price} a year.` };
}

function rentInWords({ costs }) {
  const forProgram = costs.programLiving?.roomBoardOffCampus ?? null;
  if (costs.roomBoardOffCampus !== null)
    return `Rent and food nearby come to about ${formatMoney(costs.roomBoardOffCampus)} a year.`;
  return (
    forProgram !== null &&
    `Rent and food nearby come to about ${formatMoney(forProgram)} over its largest program.`
  );
}

function livingInWords(college) {
  const { roomBoard, housing, costs, academics } = college;
  const forProgram = costs.programLiving?.roomBoard ?? null;
  if (isFree(college))
    return { lead: 'It charges nothing for a room or meals on campus.' };
  if (roomBoard !== null) return onCampusInWords(college);
  if (housing.offered && forProgram !== null)
    return {
      lead: `A room on campus and food come to about ${formatMoney(forProgram)} over its largest program.`,
    };
  if (housing.offered && housing.roomAndBoard > 0)
    return {
      lead: `A room and meals on campus cost ${formatMoney(housing.roomAndBoard)} a year.`,
    };
  if (housing.offered)
    return {
      lead: 'It has campus housing, but reports no full price for room and board.',
    };
  if (academics.onlineOnly)
    return { lead: 'It teaches only online, so you can live anywhere.' };
  const rent = rentInWords(college);
  if (housing.offered === null) return { lead: rent };
  return {
    lead: rent
      ? `There is no campus housing. ${rent}`
      : 'There is no campus housing, so students live at home or rent nearby.',
  };
}

function bedsInWords(college) {
  const { size, housing } = college;
  if (!housing.beds || !size) return null;
  const people = `${studentNoun(college)}s`;
  return housing.beds >= size
    ? `It has at least as many beds as ${people}.`
    : `${shareInWords(housing.beds / size, people, ['could have a bed on campus'])}.`;
}

function prices({ college, read }) {
  const { roomBoard, housing, costs } = college;
  if (isFree(college)) return null;
  if (costs.programLiving) {
    const living = (key) => read(`costs.programLiving.${key}`);
    return meters(
      'Over its largest program',
      [housing.offered && living('roomBoard'), living('roomBoardOffCampus')],
      { sharesScale: true }
    );
  }
  const onCampus =
    roomBoard === null && housing.roomAndBoard > 0
      ? 'housing.roomAndBoard'
      : 'roomBoard';
  return meters(
    null,
    [
      (housing.offered || roomBoard !== null) && read(onCampus),
      read('costs.roomBoardOffCampus'),
    ],
    { sharesScale: true }
  );
}

function partsDiffer({ roomBoard, housing: { room, board } }) {
  if (!roomBoard) return false;
  const sum = (room ?? 0) + (board ?? 0);
  return room && board ? sum !== roomBoard : sum > roomBoard;
}

export function housing(context) {
  const { college, read } = context;
  const ifReported = (id) => isReported(read(id)) && read(id);
  const ifCharged = (id) => read(id).value > 0 && read(id);
  const beds = read('housing.beds');
  const { lead, detail } = livingInWords(college);

  return {
    lead,
    detail: sentences(
      detail,
      college.housing.firstYearsLiveIn && 'All first-years must live on campus.'
    ),
    nothing: 'housing figures',
    blocks: [
      prices(context),
      college.housing.offered &&
        bars(
          'Is there room?',
          [
            beds,
            isReported(beds) &&
              college.size > 0 && {
                ...read('size'),
                median: null,
                isMuted: true,
              },
          ],
          { caption: bedsInWords(college) }
        ),
      tiles(null, [ifCharged('housing.room'), ifCharged('housing.board')]),
      partsDiffer(college) &&
        note(
          'The college reports these charges apart from its yearly budget above, and they don’t add up to it. Ask which a first-year pays.'
        ),
      checks('On campus', [
        read('housing.offered'),
        read('housing.mealPlan'),
        ifReported('housing.firstYearsLiveIn'),
      ]),
    ],
  };
}
