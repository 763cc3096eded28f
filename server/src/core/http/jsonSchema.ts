import { toYupSchema, type Shape } from '@attendance/contract';
import type { SchemaDescription, SchemaInnerTypeDescription, SchemaObjectDescription } from 'yup';

/** The OpenAPI 3.0 dialect, which Fastify's serializer also reads. */
export interface JsonSchema {
  type: string;
  nullable?: boolean;
  format?: string;
  enum?: unknown[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

function convertDescription(description: SchemaDescription): JsonSchema {
  const isInteger = description.tests.some((test) => test.name === 'integer');
  const schema: JsonSchema = { type: isInteger ? 'integer' : description.type, ...description.meta };
  if (description.nullable) {
    schema.nullable = true;
  }
  if (description.oneOf.length > 0) {
    schema.enum = description.oneOf;
  }
  if (description.type === 'array') {
    schema.items = convertDescription(
      (description as SchemaInnerTypeDescription).innerType as SchemaDescription,
    );
  }
  if (description.type === 'object') {
    const fields = Object.entries(
      (description as SchemaObjectDescription).fields as Record<string, SchemaDescription>,
    );
    schema.properties = Object.fromEntries(fields.map(([name, field]) => [name, convertDescription(field)]));
    const required = fields
      .filter(([, field]) => !field.optional && typeof field.default !== 'number')
      .map(([name]) => name);
    if (required.length > 0) {
      schema.required = required;
    }
  }
  return schema;
}

export function toJsonSchema(source: Shape<unknown>): JsonSchema {
  return convertDescription(toYupSchema(source).describe());
}
