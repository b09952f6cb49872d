import { formatMoney } from '../../format.js';
import { sentences, shareInWords } from '../phrases.js';
import { bars, checks, isReported, meters, tiles } from './blocks.js';

// Zero is how an academy says that it doesn't charge.
const isFree = ({ room, board }) => room === 0 && board === 0;

function livingInWords({ roomBoard, housing, costs, academics }) {
  if (roomBoard !== null)
    return `A room and meals on campus cost ${formatMoney(roomBoard)} a year.`;
  if (isFree(housing))
    return 'It charges nothing for a room or meals on campus.';
  if (housing.offered)
    return 'It has campus housing, but reports no full price for room and board.';
  if (academics.onlineOnly)
    return 'It teaches only online, so you can live anywhere.';
  if (housing.offered === null) return null;
  return costs.roomBoardOffCampus === null
    ? 'There is no campus housing, so students live at home or rent nearby.'
    : `There is no campus housing. Rent and food nearby come to about ${formatMoney(costs.roomBoardOffCampus)} a year.`;
}

function bedsInWords({ size, housing: { beds } }) {
  if (!beds || !size) return null;
  return beds >= size
    ? 'It has at least as many beds as undergraduates.'
    : `${shareInWords(beds / size, 'undergraduates', ['could have a bed on campus'])}.`;
}

export function housing({ college, read }) {
  const isHoused = college.housing.offered || college.roomBoard !== null;
  const ifReported = (id) => isReported(read(id)) && read(id);
  const ifCharged = (id) => read(id).value > 0 && read(id);
  const beds = read('housing.beds');

  return {
    lead: livingInWords(college),
    detail: sentences(
      college.housing.firstYearsLiveIn && 'All first-years must live on campus.'
    ),
    nothing: 'housing figures',
    blocks: [
      !isFree(college.housing) &&
        meters(
          null,
          [isHoused && read('roomBoard'), read('costs.roomBoardOffCampus')],
          { sharesScale: true }
        ),
      isHoused &&
        bars(
          'Is there room?',
          [
            beds,
            isReported(beds) && {
              ...read('size'),
              median: null,
              isMuted: true,
            },
          ],
          { caption: bedsInWords(college) }
        ),
      tiles(null, [ifCharged('housing.room'), ifCharged('housing.board')]),
      checks('On campus', [
        read('housing.offered'),
        read('housing.mealPlan'),
        ifReported('housing.firstYearsLiveIn'),
      ]),
    ],
  };
}
