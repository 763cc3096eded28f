import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { SchoolScope } from '../../core/access/schoolScope';

/** Omits who sent a request or a report, because that may be the child's other guardian. */
export function collectChildren({ db }: SchoolScope, guardianId: string): Promise<object[]> {
  return db
    .selectFrom('children')
    .innerJoin('childGuardians', 'childGuardians.childId', 'children.id')
    .select((eb) => [
      'children.name',
      'children.birthDate',
      'children.safetyNote',
      'children.archivedAt',
      jsonArrayFrom(
        eb
          .selectFrom('enrolments')
          .innerJoin('groups', 'groups.id', 'enrolments.groupId')
          .select(['groups.name as group', 'enrolments.firstDate', 'enrolments.lastDate'])
          .select(['discountPercent', 'discountAmount', 'withdrawnAt'])
          .whereRef('enrolments.childId', '=', 'children.id')
          .orderBy('enrolments.firstDate'),
      ).as('enrolments'),
      jsonArrayFrom(
        eb
          .selectFrom('enrolmentRequests as request')
          .innerJoin('groups', 'groups.id', 'request.groupId')
          .select(['groups.name as group', 'status', 'request.createdAt', 'consentText', 'consentedAt'])
          .whereRef('request.childId', '=', 'children.id')
          .orderBy('request.sequenceNumber'),
      ).as('enrolmentRequests'),
      jsonArrayFrom(
        eb
          .selectFrom('attendance')
          .innerJoin('classes', 'classes.id', 'attendance.classId')
          .innerJoin('groups', 'groups.id', 'classes.groupId')
          .select(['groups.name as group', 'classes.startsAt', 'attendance.status', 'reportedAt'])
          .whereRef('attendance.childId', '=', 'children.id')
          .orderBy('classes.startsAt'),
      ).as('attendance'),
      jsonArrayFrom(
        eb
          .selectFrom('makeups')
          .innerJoin('classes as missed', 'missed.id', 'makeups.missedClassId')
          .leftJoin('classes as target', 'target.id', 'makeups.targetClassId')
          .select(['missed.date as missedDate', 'target.date as bookedDate', 'makeups.status', 'lastDate'])
          .whereRef('makeups.childId', '=', 'children.id')
          .orderBy('missed.date'),
      ).as('makeups'),
      jsonArrayFrom(
        eb
          .selectFrom('charges')
          .select(['kind', 'description', 'month', 'amount', 'dueDate', 'status'])
          .whereRef('charges.childId', '=', 'children.id')
          .orderBy('entryNumber'),
      ).as('charges'),
    ])
    .where('childGuardians.guardianId', '=', guardianId)
    .orderBy('children.name')
    .execute();
}
