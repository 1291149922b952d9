import { limits } from '../../core/limits.js';
import { Refusal } from '../errors.js';
import { MB } from '../validation/limits.js';
import { imageFormSchema } from '../validation/media.js';

const noImage = () => new Refusal(400, 'Attach a photo in the multipart field "image".');

/** Route options for a form with one photo. The body is described here, and checked as `readImage` streams it. */
export const imageRoute = ({ schema, ...options }) => ({
  ...options,
  schema: { ...schema, consumes: ['multipart/form-data'], body: imageFormSchema },
  validatorCompiler: () => () => true,
});

export async function readImage(request) {
  try {
    const file = await request.file({ limits: { fileSize: limits.imageBytes, files: 1, parts: 10 } });
    if (file?.fieldname === 'image') return await file.toBuffer();
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new Refusal(413, `That photo is too large. The limit is ${limits.imageBytes / MB} MB.`);
    }
  }
  throw noImage();
}
