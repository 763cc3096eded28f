export interface DemoGroup {
  name: string;
  category?: string;
  capacity: number;
  monthlyPrice: number;
  teacher: 'marta' | 'olga' | 'piotr';
  room: 'mirror' | 'small' | 'gym';
  /** Besides the children of the two guardians who can sign in. */
  childCount: number;
  childAge: number;
  /** The weekdays of its classes, as days after today. */
  dayOffsets: number[];
  startTime: string;
  endTime: string;
  /** A new group starts today and has no attendance yet. */
  isNew?: boolean;
}

export const DEMO_GROUPS = {
  ballet: {
    name: 'Balet 7–9 lat',
    category: 'Balet',
    capacity: 14,
    monthlyPrice: 20_000,
    teacher: 'marta',
    room: 'mirror',
    childCount: 10,
    childAge: 8,
    dayOffsets: [1, 4],
    startTime: '16:30',
    endTime: '17:30',
  },
  secondBallet: {
    name: 'Balet Ursynów',
    category: 'Balet',
    capacity: 14,
    monthlyPrice: 20_000,
    teacher: 'olga',
    room: 'gym',
    childCount: 8,
    childAge: 8,
    dayOffsets: [2, 5],
    startTime: '17:00',
    endTime: '18:00',
  },
  hipHop: {
    name: 'Hip-hop Start',
    capacity: 12,
    monthlyPrice: 18_000,
    teacher: 'marta',
    room: 'mirror',
    childCount: 10,
    childAge: 9,
    dayOffsets: [0, 3],
    startTime: '17:00',
    endTime: '18:00',
    isNew: true,
  },
  modern: {
    name: 'Taniec nowoczesny',
    capacity: 12,
    monthlyPrice: 22_000,
    teacher: 'marta',
    room: 'mirror',
    childCount: 12,
    childAge: 11,
    dayOffsets: [0, 5],
    startTime: '18:15',
    endTime: '19:30',
  },
  acrobatics: {
    name: 'Akrobatyka',
    capacity: 10,
    monthlyPrice: 24_000,
    teacher: 'piotr',
    room: 'gym',
    childCount: 6,
    childAge: 10,
    dayOffsets: [3, 6],
    startTime: '16:00',
    endTime: '17:15',
  },
  rhythmics: {
    name: 'Rytmika 4–6 lat',
    capacity: 12,
    monthlyPrice: 16_000,
    teacher: 'olga',
    room: 'small',
    childCount: 8,
    childAge: 5,
    dayOffsets: [0],
    startTime: '10:00',
    endTime: '10:45',
  },
  solo: {
    name: 'Lekcje indywidualne',
    capacity: 1,
    monthlyPrice: 40_000,
    teacher: 'piotr',
    room: 'small',
    childCount: 1,
    childAge: 13,
    dayOffsets: [2],
    startTime: '15:00',
    endTime: '15:45',
  },
} satisfies Record<string, DemoGroup>;

export type DemoGroupKey = keyof typeof DEMO_GROUPS;
