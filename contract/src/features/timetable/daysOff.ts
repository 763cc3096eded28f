import { shape, type Infer } from '../../core/shape';

export const dayOffShape = shape.object({
  id: shape.id,
  name: shape.string,
  firstDate: shape.date,
  lastDate: shape.date,
  /** Null when the whole school is closed. */
  locationName: shape.nullable(shape.string),
});
export type DayOff = Infer<typeof dayOffShape>;
