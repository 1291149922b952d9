import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { aiItemSchema } from '../../core/ai-items.js';
import * as records from '../../core/records.js';
import { controllers } from '../controller/index.js';
import { signInReplySchema } from '../validation/auth.js';
import { entitlementReplySchema } from '../validation/billing.js';
import { refusalSchema } from '../validation/common.js';

const namedSchemas = {
  AiItem: aiItemSchema,
  DatedTarget: records.datedTargetSchema,
  Deletion: records.deletionSchema,
  Dish: records.dishSchema,
  Entitlement: entitlementReplySchema,
  Food: records.foodSchema,
  Meal: records.mealSchema,
  Profile: records.profileSchema,
  Refusal: refusalSchema,
  Settings: records.settingsSchema,
  SignIn: signInReplySchema,
};

/** The OpenAPI description of every route. No handler runs, so it needs no database. */
export async function describeApi() {
  const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
  const schemaRegistry = z.registry();
  for (const [id, schema] of Object.entries(namedSchemas)) schemaRegistry.add(schema, { id });
  const toJsonSchema = createJsonSchemaTransform({ schemaRegistry });

  const app = Fastify();
  const unused = () => () => {};
  app.setValidatorCompiler(unused).setSerializerCompiler(unused);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Nutrition Diary API', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, route, ...document }) =>
      toJsonSchema({
        ...document,
        schema: {
          ...schema,
          security: route.config?.open ? [] : [{ accessToken: [] }],
          response: { ...schema.response, '4xx': refusalSchema },
        },
      }),
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
  for (const controller of controllers) app.register(controller);
  await app.ready();
  return JSON.parse(JSON.stringify(app.swagger()));
}
