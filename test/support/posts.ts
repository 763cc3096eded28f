import type { ApiArgs } from '@attendance/contract';
import { toBuffer } from 'qrcode';
import { buildPdf } from '../../dev/demo/buildPdf';
import type { TestCaller } from './testClient';
import type { TestServer } from './testServer';

type PostValues = ApiArgs<'publishPost'>;

export const PDF_BYTES = buildPdf('Regulamin', ['Punkt pierwszy']);
export const PNG_BYTES = await toBuffer('photo');

export const NEWS_VALUES: PostValues = {
  type: 'news',
  title: 'Nowe stroje',
  body: 'Przymiarki w piątek.',
  audience: 'all',
  groupIds: [],
};

export const SURVEY_VALUES: PostValues = {
  ...NEWS_VALUES,
  type: 'survey',
  questions: [{ text: 'Jedziecie na obóz?', options: ['Tak', 'Nie'] }],
};

export function targetGroups(...groupIds: string[]) {
  return { audience: 'groups', groupIds } as const;
}

export async function publishTestPost(
  server: Pick<TestServer, 'call'>,
  admin: TestCaller,
  values: Partial<PostValues> = {},
) {
  return (await server.call(admin, 'publishPost', { ...NEWS_VALUES, ...values })).id;
}

export async function publishTestDocument(
  server: Pick<TestServer, 'call'>,
  admin: TestCaller,
  values: Partial<PostValues> = {},
) {
  const file = await server.call(admin, 'uploadDocument', { name: 'Regulamin.pdf' }, { upload: PDF_BYTES });
  return publishTestPost(server, admin, { type: 'document', fileId: file.id, ...values });
}

/** Builds arguments that answer every question of a survey with `optionIndex`. */
export async function buildAnswers(
  server: Pick<TestServer, 'call'>,
  caller: TestCaller,
  postId: string,
  optionIndex = 0,
) {
  const { questions } = await server.call(caller, 'getPost', { postId });
  return { postId, answers: questions.map(({ id }) => ({ questionId: id, optionIndex })) };
}

/** A school with groups A and B, each with a teacher and one guardian's child. */
export async function createTwoGroupSchool(server: TestServer) {
  const school = await server.createSchool();

  async function addStaffedGroup(name: string) {
    const teacher = await school.addTeacher({ displayName: `Nauczyciel ${name}` });
    const guardian = await school.addGuardian({ displayName: `Opiekun ${name}` });
    const { id } = await school.addGroup({ name, teacherId: teacher.membershipId });
    const child = await school.addChild(guardian.guardianId);
    return { id, teacher, guardian, child, enrolment: await school.enrolChild(child.id, id) };
  }

  return {
    school,
    admin: school.admin,
    groupA: await addStaffedGroup('A'),
    groupB: await addStaffedGroup('B'),
  };
}
