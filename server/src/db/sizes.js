/** For a row's numbers and its entries in indexes. */
const ROW_BYTES = 150;
/** Most text this short is an id or a time, whose bytes need no counting. */
const SHORT_TEXT = 36;

function sizeOf(value) {
  if (typeof value === 'string' && value.length <= SHORT_TEXT) return value.length;
  if (typeof value === 'string' || Buffer.isBuffer(value)) return Buffer.byteLength(value);
  let bytes = 0;
  if (typeof value === 'object') for (const field in value) bytes += sizeOf(value[field]);
  return bytes;
}

/** About how much of the disk some rows take. */
export const bytesOf = (rows) => rows.length * ROW_BYTES + sizeOf(rows);
