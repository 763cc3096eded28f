import { object } from 'yup';
import { field } from '../core/field';
import { defineRoute } from '../core/route';
import { createdShape, shape, type Infer } from '../core/shape';

export const locationsErrors = { room_has_upcoming_classes: 409 } as const;

export const locationInput = object({ name: field.name, address: field.line(200) });
export const roomInput = object({ name: field.name, capacity: field.capacity });

const roomShape = shape.object({ id: shape.id, name: shape.string, capacity: shape.integer });
export type Room = Infer<typeof roomShape>;

const locationShape = shape.object({
  id: shape.id,
  name: shape.string,
  address: shape.string,
  rooms: shape.array(roomShape),
});
export type SchoolLocation = Infer<typeof locationShape>;

export const locationsRoutes = {
  listLocations: defineRoute({
    method: 'GET',
    path: '/api/locations',
    summary: 'List locations with their rooms',
    access: ['admin'],
    output: shape.array(locationShape),
  }),
  createLocation: defineRoute({
    method: 'POST',
    path: '/api/locations',
    summary: 'Create a location',
    access: ['admin'],
    input: locationInput,
    output: createdShape,
  }),
  updateLocation: defineRoute({
    method: 'PUT',
    path: '/api/locations/:locationId',
    summary: 'Update a location',
    access: ['admin'],
    input: locationInput,
  }),
  archiveLocation: defineRoute({
    method: 'DELETE',
    path: '/api/locations/:locationId',
    summary: 'Archive a location and its rooms; past classes keep them',
    access: ['admin'],
  }),
  createRoom: defineRoute({
    method: 'POST',
    path: '/api/locations/:locationId/rooms',
    summary: 'Create a room',
    access: ['admin'],
    input: roomInput,
    output: createdShape,
  }),
  updateRoom: defineRoute({
    method: 'PUT',
    path: '/api/rooms/:roomId',
    summary: 'Update a room',
    access: ['admin'],
    input: roomInput,
  }),
  archiveRoom: defineRoute({
    method: 'DELETE',
    path: '/api/rooms/:roomId',
    summary: 'Archive a room; past classes keep it',
    access: ['admin'],
  }),
};
