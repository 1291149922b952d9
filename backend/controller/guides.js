import { readGuides } from '../handler/guides.js';
import { guidesReplySchema } from '../validation/guides.js';

export async function guideRoutes(app) {
  const guides = readGuides();

  app.get('/guides', {
    config: { open: true },
    schema: { summary: 'List the guides, as Markdown', response: { 200: guidesReplySchema } },
    handler: async () => ({ guides }),
  });
}
