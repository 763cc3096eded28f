import type { locationsRoutes } from '@attendance/contract';
import type { RouteCases, Scenario } from '../routeCase';

const location = { name: 'Wola', address: 'ul. Wolska 5' };
const room = { name: 'Basen', capacity: 10 };

async function addUnusedRoom({ school }: Scenario) {
  const { id: locationId } = await school.insertRow('locations', location);
  return school.insertRow('rooms', { ...room, locationId });
}

export const locationsCases: RouteCases<typeof locationsRoutes> = {
  listLocations: { target: 'caller', buildArgs: () => ({}) },
  createLocation: { target: 'caller', buildArgs: () => location },
  updateLocation: {
    target: 'object',
    buildArgs: ({ school }) => ({ ...location, locationId: school.locationId }),
  },
  archiveLocation: {
    target: 'object',
    buildArgs: async (scenario) => ({ locationId: (await addUnusedRoom(scenario)).locationId }),
  },
  createRoom: { target: 'object', buildArgs: ({ school }) => ({ ...room, locationId: school.locationId }) },
  updateRoom: { target: 'object', buildArgs: ({ school }) => ({ ...room, roomId: school.roomId }) },
  archiveRoom: {
    target: 'object',
    buildArgs: async (scenario) => ({ roomId: (await addUnusedRoom(scenario)).id }),
  },
};
