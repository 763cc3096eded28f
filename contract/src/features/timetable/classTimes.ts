import { object } from 'yup';
import { field } from '../../core/field';
import { createIssue } from '../../core/validationIssue';
import { clashOverrideInput } from './clashes';

/** The fields that a class and a series share. */
export const classTimesInput = object({
  roomId: field.id,
  startTime: field.time,
  endTime: field.time.test(
    'endAfterStart',
    createIssue('endAfterStart'),
    (endTime, { parent }) =>
      !endTime || !field.time.isValidSync(parent.startTime) || endTime > parent.startTime,
  ),
}).concat(clashOverrideInput);
