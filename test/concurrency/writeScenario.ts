import type { ApiArgs, RouteName } from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { createEnrolmentScenario } from '../support/enrolment';
import { readMailToken } from '../support/mailTokens';
import type { TestCaller } from '../support/testClient';
import type { TestServer } from '../support/testServer';

const TODAY = '2027-01-07';

/** A school with a class today, a make-up, an open request, an invited guardian and a former family. */
async function createSchoolRecords(server: TestServer) {
  const scenario = await createEnrolmentScenario(server);
  const { school, admin, group } = scenario;
  const times = { roomId: school.roomId, startTime: '17:00', endTime: '18:00' };
  const dates = { firstDate: TODAY, lastDate: '2027-03-25' };
  await server.call(admin, 'createSeries', { ...times, ...dates, groupId: group.id, weekdays: [4] });
  const classes = await school.runInScope(({ db }) =>
    db.selectFrom('classes').select('id').orderBy('date').execute(),
  );
  await school.runInScope(({ db }) => db.updateTable('schools').set({ nextBillingDate: TODAY }).execute());

  const family = await scenario.addEnrolledFamily();
  const childId = family.child.id;
  await server.call(admin, 'reportAbsence', { classId: classes[0]!.id, childId });
  const { makeups } = await server.call(admin, 'getChildAttendance', { childId });

  const email = `${randomUUID()}@example.com`;
  const invitedGuardian = await school.addGuardianRecord({ email });
  await server.call(admin, 'inviteGuardians', { guardianIds: [invitedGuardian.id] });

  return {
    ...scenario,
    ...family,
    times,
    invitedGuardian,
    invitationToken: await readMailToken(server, email, 'invitation'),
    todayClassId: classes[0]!.id,
    nextClassId: classes[1]!.id,
    makeupId: makeups[0]!.id,
    slot: await school.addClass((await school.addGroup({ name: 'Jazz' })).id, '2027-01-12'),
    substitute: await school.addTeacher(),
    formerFamily: await scenario.addFamily('Lena Kot'),
    requestId: (await scenario.applyAsVisitor()).requestId,
    spareRoom: await school.insertRow('rooms', { locationId: school.locationId, name: 'Mała', capacity: 8 }),
  };
}

/** Each write resolves to its HTTP status. */
export async function createWriteScenario(server: TestServer) {
  const records = await createSchoolRecords(server);
  const { admin, guardian, group, enrolmentId, makeupId, requestId, times, slot } = records;
  const { formerFamily, invitedGuardian, substitute, spareRoom, todayClassId, nextClassId } = records;
  const childId = records.child.id;
  const groupId = group.id;
  const february = { firstDate: '2027-02-01', lastDate: '2027-02-28' };
  const markedAt = server.clock.now().toISOString();

  function defineWrite<Name extends RouteName>(name: Name, args: ApiArgs<Name>, caller: TestCaller = admin) {
    return async () => (await server.sendRequest(caller, name, args)).statusCode;
  }

  const writes = {
    acceptInvitation: defineWrite('acceptInvitation', { token: records.invitationToken }, guardian),
    approveRequest: defineWrite('approveRequest', { requestId, guardianId: invitedGuardian.id }),
    archiveFormerFamily: defineWrite('archiveFamily', { guardianId: formerFamily.guardian.guardianId }),
    archiveSpareRoom: defineWrite('archiveRoom', { roomId: spareRoom.id }),
    bookMakeup: defineWrite('bookMakeup', { makeupId, classId: slot.id }, guardian),
    cancelSlot: defineWrite('cancelClass', { classId: slot.id }),
    createClassInSpareRoom: defineWrite('createClass', {
      ...times,
      groupId,
      roomId: spareRoom.id,
      date: '2027-01-09',
    }),
    createDayOff: defineWrite('createDaysOff', {
      daysOff: [{ ...february, name: 'Ferie', locationId: null }],
    }),
    endGroup: defineWrite('updateGroup', { ...group, groupId, lastDate: '2027-01-31' }),
    mergeInvitedGuardian: defineWrite('mergeGuardian', {
      guardianId: invitedGuardian.id,
      targetGuardianId: guardian.guardianId,
    }),
    moveChild: defineWrite('moveEnrolment', { enrolmentId, groupId: slot.groupId, firstDate: TODAY }),
    moveSeries: defineWrite('updateFollowingClasses', { ...times, classId: nextClassId, weekday: 5 }),
    placeFormerChild: defineWrite('placeChild', { childId: formerFamily.child.id, groupId, amount: 0 }),
    recordPayment: defineWrite('recordPayment', {
      guardianId: invitedGuardian.id,
      amount: 20_000,
      method: 'cash',
      date: TODAY,
      chargeIds: [],
    }),
    reportAbsenceRange: defineWrite(
      'reportAbsenceRange',
      { ...february, firstDate: TODAY, childId },
      guardian,
    ),
    requestPlaceForFormerChild: defineWrite('requestEnrolment', { childId: formerFamily.child.id, groupId }),
    revokeFormerGuardian: defineWrite('revokeRole', { membershipId: formerFamily.guardian.membershipId }),
    revokeGuardian: defineWrite('revokeRole', { membershipId: guardian.membershipId }),
    revokeSubstitute: defineWrite('revokeRole', { membershipId: substitute.membershipId }),
    runBilling: defineWrite('runMonthlyBilling', { month: '2027-02' }),
    runSweeps: () => server.runSweeps().then(() => 200),
    saveMarks: defineWrite('markAttendanceBulk', {
      batchId: randomUUID(),
      marks: [{ classId: todayClassId, childId, status: 'present', markedAt, isAllPresent: false }],
    }),
    setSubstitute: defineWrite('setSubstitute', {
      classId: nextClassId,
      teacherId: substitute.membershipId,
      lastDate: '2027-02-28',
    }),
    withdrawChild: defineWrite('withdrawEnrolment', { enrolmentId }, guardian),
  };

  return {
    school: records.school,
    runConcurrently: (names: (keyof typeof writes)[]) => Promise.all(names.map((name) => writes[name]())),
  };
}

type WriteScenario = Awaited<ReturnType<typeof createWriteScenario>>;
export type WriteName = Parameters<WriteScenario['runConcurrently']>[0][number];
