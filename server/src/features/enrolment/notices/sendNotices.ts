import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { isAnyId } from '../../../core/db/queryHelpers';
import { sendNotifications } from '../../notifications';
import { waitingListPosition } from '../requests/expressions';
import type { NoticeSubject, NoticeText, RequestSubject } from './noticeTexts';

interface Guardian {
  id: string;
  email: string | null;
  hasLogin: boolean;
  isAccessEnded: boolean;
}

const guardiansOfChild = sql<Guardian[]>`(
  select coalesce(json_agg(json_build_object(
    'id', g.id, 'email', g.email, 'hasLogin', g.user_id is not null, 'isAccessEnded', g.is_access_ended)), '[]')
  from child_guardians link join guardians g on g.id = link.guardian_id
  where link.child_id = children.id
)`;

/** Notifies the guardians of each request's child, and mails a visitor in the language of their form. */
export async function notifyApplicants(
  scope: SchoolScope,
  requestIds: readonly string[],
  buildText: (request: RequestSubject & { childId: string | null; groupId: string }) => NoticeText,
): Promise<void> {
  if (requestIds.length === 0) {
    return;
  }
  const requests = await scope.db
    .selectFrom('enrolmentRequests')
    .innerJoin('groups', 'groups.id', 'groupId')
    .leftJoin('children', 'children.id', 'childId')
    .select(['enrolmentRequests.id', 'childId', 'groupId', 'email', 'language', 'groups.name as groupName'])
    // The submitted name comes first, so that a visitor learns nothing about a linked child.
    .select(sql<string>`coalesce(child_name, children.name)`.as('childName'))
    .select([waitingListPosition.as('position'), guardiansOfChild.as('guardians')])
    .where(isAnyId('enrolmentRequests.id', requestIds))
    .execute();

  await sendNotifications(
    scope,
    requests.map(({ email, language, guardians, ...request }) => {
      const members = guardians.filter((guardian) => guardian.hasLogin || !email || guardian.email !== email);
      const hasLostAccess = guardians.some((guardian) => guardian.isAccessEnded && guardian.email === email);
      const isMailedAsVisitor =
        email !== null && !hasLostAccess && members.every((member) => member.email !== email);
      return {
        event: 'enrolment_decided',
        targetId: request.childId ?? request.id,
        recipients: {
          guardianIds: members.map(({ id }) => id),
          addresses: isMailedAsVisitor ? [{ email, language }] : [],
        },
        text: buildText(request),
      };
    }),
  );
}

export async function notifyGuardians(
  scope: SchoolScope,
  { childId, groupId }: { childId: string; groupId: string },
  buildText: (subject: NoticeSubject) => NoticeText,
): Promise<void> {
  const { guardians, ...subject } = await scope.db
    .selectFrom(['children', 'groups'])
    .select(['children.name as childName', 'groups.name as groupName', guardiansOfChild.as('guardians')])
    .where('children.id', '=', childId)
    .where('groups.id', '=', groupId)
    .executeTakeFirstOrThrow();
  await sendNotifications(scope, [
    {
      event: 'enrolment_decided',
      targetId: childId,
      recipients: { guardianIds: guardians.map(({ id }) => id) },
      text: buildText(subject),
    },
  ]);
}
