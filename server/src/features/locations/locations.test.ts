import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test('locations are listed in Polish alphabetical order', async () => {
  const { admin } = await server.createSchool();
  for (const name of ['Żoliborz', 'Łomianki', 'Zacisze', 'Legionowo']) {
    await server.call(admin, 'createLocation', { name, address: 'ul. Długa 1' });
  }

  const locations = await server.call(admin, 'listLocations');

  expect(locations.map(({ name }) => name)).toEqual([
    'Legionowo',
    'Łomianki',
    'Mokotów',
    'Zacisze',
    'Żoliborz',
  ]);
});

test.each([0, 201, 1.5])('a room capacity of %s is refused', async (capacity) => {
  const { admin, locationId } = await server.createSchool();

  await expect(
    server.call(admin, 'createRoom', { locationId, name: 'Basen', capacity }),
  ).rejects.toMatchObject({
    code: 'validation_failed',
    field: 'capacity',
    issue: { code: 'integerRange', min: 1, max: 200 },
  });
});

test('a location with an upcoming class cannot be archived', async () => {
  const school = await server.createSchool();
  await school.addClass((await school.addGroup()).id, '2027-01-12');

  await expect(
    server.call(school.admin, 'archiveLocation', { locationId: school.locationId }),
  ).rejects.toMatchObject({ code: 'room_has_upcoming_classes' });

  expect(await server.call(school.admin, 'listLocations')).toMatchObject([
    { rooms: [{ id: school.roomId }] },
  ]);
});

test('a room with only past classes is archived', async () => {
  const school = await server.createSchool();
  await school.addClass((await school.addGroup()).id, '2027-01-05');

  await server.call(school.admin, 'archiveRoom', { roomId: school.roomId });

  expect(await server.call(school.admin, 'listLocations')).toMatchObject([{ rooms: [] }]);
});
