/*
 * Summaries are kept by column, in pieces of JSON text that are parsed when first
 * read. Launch and a search then pay for the few figures on screen, and not for all.
 */
import { SUMMARY_FIELDS } from './college.js';
import { packColumn, readColumn } from './column.js';

const COLLEGE_FIELDS = SUMMARY_FIELDS.filter((field) => field !== 'search');

const ROWS_PER_PIECE = 256;

const packPieces = (values) =>
  Array.from(
    { length: Math.ceil(values.length / ROWS_PER_PIECE) },
    (_, piece) =>
      JSON.stringify(
        packColumn(
          values.slice(piece * ROWS_PER_PIECE, (piece + 1) * ROWS_PER_PIECE)
        )
      )
  );

export const packColumns = (colleges) =>
  Object.fromEntries(
    SUMMARY_FIELDS.map((field) => [
      field,
      packPieces(colleges.map((college) => college[field] ?? null)),
    ])
  );

const readPiece = (text) => readColumn(JSON.parse(text), 0, ROWS_PER_PIECE);

/** The summaries in order. Their fields are getters: copy one with `plainSummary`. */
export function openColumns({ id: ids, ...columns }) {
  class Summary {
    constructor(id, piece, place) {
      this.id = id;
      this.piece = piece;
      this.place = place;
    }
  }
  for (const [field, pieces] of Object.entries(columns)) {
    const parsed = new Array(pieces.length);
    Object.defineProperty(Summary.prototype, field, {
      get() {
        const { piece, place } = this;
        return (parsed[piece] ??= readPiece(pieces[piece]))[place];
      },
    });
  }
  return ids.flatMap((text, piece) =>
    readPiece(text).map((id, place) => new Summary(id, piece, place))
  );
}

/** A summary as a plain object, less its search key. */
export const plainSummary = (summary) =>
  Object.fromEntries(COLLEGE_FIELDS.map((field) => [field, summary[field]]));
