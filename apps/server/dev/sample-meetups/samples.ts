export interface SampleMeetup {
  id: string;
  title: string;
  description: string;
  meetingPoint: string;
  /** Days from the start of the dev server. */
  dayOffset: number;
  startTime: string;
  capacity: number;
  /** The numbers of the sample accounts. */
  hostNumber: number;
  hikerNumbers: number[];
}

export const PAST_SAMPLE: SampleMeetup = {
  id: '00000000-0000-4000-8000-000000000001',
  title: 'Sample: ridge walk and picnic',
  description: 'A sample of a past meetup, with an album and comments.',
  meetingPoint: 'Trailhead sign',
  dayOffset: -6,
  startTime: '08:30',
  capacity: 30,
  hostNumber: 1,
  hikerNumbers: [2, 3, 4],
};

export const UPCOMING_SAMPLES: SampleMeetup[] = [
  {
    id: '00000000-0000-4000-8000-000000000002',
    title: 'Sample: easy morning hike',
    description:
      'A relaxed pace with plenty of breaks, so beginners are welcome. Bring water and a packed lunch.',
    meetingPoint: 'Trailhead sign',
    dayOffset: 2,
    startTime: '09:00',
    capacity: 8,
    hostNumber: 1,
    hikerNumbers: [2, 3],
  },
  {
    id: '00000000-0000-4000-8000-000000000003',
    title: 'Sample: sunrise from the summit',
    description: 'We climb in the dark at a steady pace. Bring a headlamp and a warm layer.',
    meetingPoint: 'Parking lot entrance',
    dayOffset: 5,
    startTime: '04:30',
    capacity: 5,
    hostNumber: 2,
    hikerNumbers: [1, 4, 5],
  },
  {
    id: '00000000-0000-4000-8000-000000000004',
    title: 'Sample: photo walk',
    description: 'A small group that stops at every viewpoint.',
    meetingPoint: 'Trailhead sign',
    dayOffset: 12,
    startTime: '13:00',
    capacity: 3,
    hostNumber: 3,
    hikerNumbers: [4, 5],
  },
];
