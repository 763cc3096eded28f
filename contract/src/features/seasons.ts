import { object } from 'yup';
import { createDateRangeRule, field } from '../core/field';
import { defineRoute } from '../core/route';
import { shape, type Infer } from '../core/shape';
import { createIssue } from '../core/validationIssue';
import { clashOverrideInput, MAX_SERIES_DAYS } from './timetable';

export const MAX_COPIED_GROUP_COUNT = 100;

const groupCopyInput = object({ groupId: field.id, name: field.name, monthlyPrice: field.price });

export const seasonInput = clashOverrideInput
  .shape({
    firstDate: field.date,
    lastDate: field.date,
    groups: field
      .list(groupCopyInput.required(), 1, MAX_COPIED_GROUP_COUNT)
      .test(
        'distinctGroups',
        createIssue('duplicate'),
        (groups) => new Set(groups.map((group) => group?.groupId)).size === groups.length,
      ),
    includesChildren: field.boolean,
  })
  .test(createDateRangeRule('firstDate', 'lastDate', MAX_SERIES_DAYS));
export type SeasonInput = Infer<typeof seasonInput>;

const seasonCopyShape = shape.object({
  groupCount: shape.integer,
  classCount: shape.integer,
  requestCount: shape.integer,
  /** The weekly series that were left out because their room is archived. */
  skippedSeriesCount: shape.integer,
});
export type SeasonCopy = Infer<typeof seasonCopyShape>;

export const seasonsRoutes = {
  copySeason: defineRoute({
    method: 'POST',
    path: '/api/seasons',
    summary:
      'Copy groups and their weekly series to new dates and prices, optionally with requests for their children',
    access: ['admin'],
    input: seasonInput,
    output: seasonCopyShape,
  }),
};
