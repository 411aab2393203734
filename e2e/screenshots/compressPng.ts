import { crc32, deflateSync, inflateSync } from "node:zlib";

const SIGNATURE_LENGTH = 8;
/** A chunk is a length, a type, the data and a checksum. Each field but the data has this many bytes. */
const FIELD_LENGTH = 4;

function readChunks(png: Buffer): Buffer[] {
  const chunks = [];
  for (let offset = SIGNATURE_LENGTH; offset < png.length;) {
    const chunkLength = png.readUInt32BE(offset) + 3 * FIELD_LENGTH;
    chunks.push(png.subarray(offset, offset + chunkLength));
    offset += chunkLength;
  }
  return chunks;
}

function isImageChunk(chunk: Buffer): boolean {
  return chunk.toString("ascii", FIELD_LENGTH, 2 * FIELD_LENGTH) === "IDAT";
}

function createImageChunk(data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(FIELD_LENGTH), Buffer.from("IDAT"), data, Buffer.alloc(FIELD_LENGTH)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(FIELD_LENGTH, -FIELD_LENGTH)), chunk.length - FIELD_LENGTH);
  return chunk;
}

/** Returns `png` with the same pixels at the highest zlib level. Chromium compresses for speed, and the images are committed. */
export function compressPng(png: Buffer): Buffer {
  const chunks = readChunks(png);
  const imageChunks = chunks.filter(isImageChunk);
  const scanlines = inflateSync(Buffer.concat(imageChunks.map((chunk) => chunk.subarray(2 * FIELD_LENGTH, -FIELD_LENGTH))));
  chunks.splice(chunks.findIndex(isImageChunk), imageChunks.length, createImageChunk(deflateSync(scanlines, { level: 9 })));
  return Buffer.concat([png.subarray(0, SIGNATURE_LENGTH), ...chunks]);
}
