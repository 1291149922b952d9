import { limits } from '../../core/limits.js';
import { Refusal } from '../errors.js';
import { KB, MB } from '../validation/limits.js';
import { imageFormSchema } from '../validation/media.js';

const FORM_OVERHEAD = 64 * KB;
// The parser's own size error is missed when a file passes the limit between two chunks.
const PARSING = { limits: { fileSize: limits.imageBytes, files: 1, parts: 10 }, throwFileSizeLimit: false };

function noImage() {
  throw new Refusal(400, 'Attach a photo in the multipart field "image".');
}

function tooLarge() {
  throw new Refusal(413, `That photo is too large. The limit is ${limits.imageBytes / MB} MB.`);
}

/** Route options for a form with one photo. The body is described here, and checked as `readImage` streams it. */
export const imageRoute = ({ schema, ...options }) => ({
  ...options,
  schema: { ...schema, consumes: ['multipart/form-data'], body: imageFormSchema },
  validatorCompiler: () => () => true,
});

export async function readImage(request) {
  if (request.headers['content-length'] > limits.imageBytes + FORM_OVERHEAD) tooLarge();
  const part = await request.file(PARSING).catch(noImage);
  if (part?.fieldname !== 'image') noImage();
  const bytes = await part.toBuffer().catch(noImage);
  if (part.file.truncated) tooLarge();
  return bytes;
}
