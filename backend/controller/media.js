import { imageRoute, readImage } from '../http/image-upload.js';
import { jpegReply, photoParamsSchema, photoReplySchema } from '../validation/media.js';

export async function mediaRoutes(app, { media }) {
  app.post(
    '/media/labels',
    imageRoute({
      config: { limits: ['photoUpload'] },
      schema: { summary: 'Store a label photo, without its metadata', response: { 200: photoReplySchema } },
      handler: async (request) => media.store(request.userId, await readImage(request)),
    }),
  );

  app.get('/media/labels/:id', {
    schema: {
      summary: 'Get one of your label photos, as a JPEG',
      params: photoParamsSchema,
      response: { 200: jpegReply },
    },
    async handler({ userId, params }, reply) {
      const jpeg = await media.load(userId, params.id);
      return reply.type('image/jpeg').send(jpeg);
    },
  });
}
