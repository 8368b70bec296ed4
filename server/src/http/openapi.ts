import { NestFactory } from '@nestjs/core';
import {
  DocumentBuilder,
  type OpenAPIObject,
  type StandardSchemaConversionResult,
  SwaggerModule,
} from '@nestjs/swagger';
import { z } from 'zod';
import { AppModule } from '../app.module.js';
import { syncEnvelopeSchema, syncRequestSchema } from '../sync/sync.schemas.js';
import { errorResponseSchema } from './api-error.js';

export const OPENAPI_FILE_URL = new URL('../../openapi.json', import.meta.url);

/** Clients are typed by the complete request, although the route validates each record separately. */
function describeSyncRequest(): StandardSchemaConversionResult {
  const { definitions, ...schema } = z.toJSONSchema(syncRequestSchema, {
    target: 'openapi-3.0',
    io: 'input',
  });
  return { schema, components: definitions } as StandardSchemaConversionResult;
}

export async function createOpenApiDocument(): Promise<OpenAPIObject> {
  // Preview mode instantiates no provider, so it needs no database.
  const app = await NestFactory.create(AppModule, { preview: true, logger: ['error'] });
  const baseDocument = new DocumentBuilder()
    .setTitle('Tanjir API')
    .setVersion('1.0.0')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: 'default',
      description: 'Error',
      standardSchema: errorResponseSchema,
    })
    .build();
  const document = SwaggerModule.createDocument(app, baseDocument, {
    operationIdFactory: (_controllerName, methodName) => methodName,
    standardSchemaConverter: (schema) =>
      schema === syncEnvelopeSchema ? describeSyncRequest() : undefined,
  });
  await app.close();
  return document;
}
