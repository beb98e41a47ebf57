import { createSchedule, findThreeCreditItems, TODAY } from '@/test/factories';

import { updateSchedule } from './schedule';

const [item] = findThreeCreditItems(1);
const createAnswer = (credit) => ({ itemId: item.id, optionId: 'z', credit });

test.each([
  { box: 0, credit: 1, expectedBox: 1, expectedDueDate: '2027-01-09' },
  { box: 1, credit: 1, expectedBox: 2, expectedDueDate: '2027-01-11' },
  { box: 2, credit: 1, expectedBox: 3, expectedDueDate: '2027-01-15' },
  { box: 3, credit: 1, expectedBox: 4, expectedDueDate: '2027-01-22' },
  { box: 4, credit: 1, expectedBox: 5, expectedDueDate: '2027-02-07' },
  { box: 5, credit: 1, expectedBox: 5, expectedDueDate: '2027-02-07' },
  { box: 2, credit: 0.5, expectedBox: 2, expectedDueDate: '2027-01-11' },
  { box: 4, credit: 0, expectedBox: 0, expectedDueDate: TODAY },
] as const)(
  'credit $credit moves box $box to box $expectedBox',
  ({ box, credit, expectedBox, expectedDueDate }) => {
    const schedule = updateSchedule(createSchedule(item, { box }), createAnswer(credit), TODAY);
    expect(schedule).toMatchObject({ box: expectedBox, dueDate: expectedDueDate });
  },
);

test.each([
  [0, 3],
  [0.5, 2],
  [1, 2],
])('credit %p changes 2 lapses to %p', (credit, expectedLapses) => {
  const schedule = updateSchedule(createSchedule(item, { lapses: 2 }), createAnswer(credit), TODAY);
  expect(schedule.lapses).toBe(expectedLapses);
});

test('keeps the first answer when the item is answered again', () => {
  const firstSchedule = updateSchedule(undefined, createAnswer(0), TODAY);
  const schedule = updateSchedule(
    firstSchedule,
    { ...createAnswer(1), optionId: 'a' },
    '2027-02-01',
  );
  expect(schedule).toMatchObject({ firstOptionId: 'z', firstAnswerDate: TODAY });
});
