import type { SchoolLocation } from '@attendance/contract';
import { joinDetails } from '../../i18n/useFormatters';
import type { Option } from '../../ui/controls/option';

export function listRoomOptions(locations: SchoolLocation[]): Option<string>[] {
  return locations.flatMap((location) =>
    location.rooms.map((room) => ({
      value: room.id,
      label: joinDetails(room.name, locations.length > 1 && location.name),
    })),
  );
}
