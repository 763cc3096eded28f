import { array, boolean, number, object, string, type Schema } from 'yup';

/** A yup schema reduced to its value type, which keeps type checking of the route table fast. */
export interface Shape<Value> {
  readonly __outputType: Value;
}

export type Infer<Source extends Shape<unknown>> = Source['__outputType'];

export interface Page<Item> {
  items: Item[];
  nextOffset: number | null;
}

/** Defers building a response schema, which the app never needs and would pay for at every start. */
class LazyShape<Value> implements Shape<Value> {
  readonly __outputType!: Value;
  readonly buildSchema: () => Schema;

  constructor(buildSchema: () => Schema) {
    this.buildSchema = buildSchema;
  }
}

export function toYupSchema(source: Shape<unknown>): Schema {
  return source instanceof LazyShape ? source.buildSchema() : (source as Schema);
}

function createObjectShape<Fields extends Record<string, Shape<unknown>>>(
  fields: Fields,
): Shape<{ [Key in keyof Fields]: Infer<Fields[Key]> }> {
  return new LazyShape(() => {
    const entries = Object.entries(fields).map(([key, value]) => [key, toYupSchema(value)] as const);
    return object(Object.fromEntries(entries)).defined();
  });
}

function createArrayShape<Item>(item: Shape<Item>): Shape<Item[]> {
  return new LazyShape(() => array(toYupSchema(item)).defined());
}

function createNullableShape<Value>(source: Shape<Value>): Shape<Value | null> {
  return new LazyShape(() => toYupSchema(source).nullable());
}

function createEnumShape<const Value extends string>(values: readonly Value[]): Shape<Value> {
  return new LazyShape(() => string().oneOf(values).defined());
}

const stringShape: Shape<string> = string().defined();
const integerShape: Shape<number> = number().integer().defined();

function createFormatShape(format: string): Shape<string> {
  return toYupSchema(stringShape).meta({ format });
}

function createPageShape<Item>(item: Shape<Item>): Shape<Page<Item>> {
  return createObjectShape({ items: createArrayShape(item), nextOffset: createNullableShape(integerShape) });
}

/** Builders for response schemas. The server serializes declared properties only. */
export const shape = {
  string: stringShape,
  integer: integerShape,
  boolean: boolean().defined() as Shape<boolean>,
  id: createFormatShape('uuid'),
  /** YYYY-MM-DD in the school's time zone. */
  date: createFormatShape('date'),
  /** HH:MM in the school's time zone. */
  time: stringShape,
  instant: createFormatShape('date-time'),
  /** Integer grosze. */
  amount: integerShape,
  enum: createEnumShape,
  nullable: createNullableShape,
  array: createArrayShape,
  object: createObjectShape,
  page: createPageShape,
};

export const createdShape = shape.object({ id: shape.id });

/** An instant with its date and time in the school's time zone. */
export const localInstantShape = shape.object({ instant: shape.instant, date: shape.date, time: shape.time });
export type LocalInstant = Infer<typeof localInstantShape>;
