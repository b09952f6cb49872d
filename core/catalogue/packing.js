// Between whole Colleges and the offline copy, for the server and the app alike.
import { indexWords } from '../search/finder.js';
import { prepareSearch } from '../search/prepare.js';
import { inCurrentShape } from './blank.js';
import {
  COPY_FORMAT,
  packDetails,
  shardOf,
  withDetails,
} from './offlineCopy.js';
import { openColumns, packColumns, plainSummary } from './summaries.js';

/** `{format, columns, wordIndex, shards}`. */
export function packCopy(colleges) {
  const ordered = prepareSearch(colleges);
  return {
    format: COPY_FORMAT,
    columns: packColumns(ordered),
    wordIndex: indexWords(ordered),
    shards: packDetails(ordered),
  };
}

/** The Colleges in a copy of any format. Without `shards`, their details are blank. */
export function unpackCopy(columns, shards) {
  const parsed = shards?.map((shard) => JSON.parse(shard));
  return openColumns(columns).map((summary) =>
    inCurrentShape(
      parsed
        ? withDetails(summary, parsed[shardOf(summary.id)])
        : plainSummary(summary)
    )
  );
}
