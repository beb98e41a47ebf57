import type { ScenePerson } from './sceneSchema';
import { samplePersonState } from './timeline';

function createPerson(overrides: Partial<ScenePerson>): ScenePerson {
  return {
    id: 'Female_Adult_01',
    positionCm: [0, 0, 0],
    yawDegrees: 0,
    keyframes: [],
    blinkTimesSeconds: [],
    ...overrides,
  };
}

test('interpolates positionCm between keyframes', () => {
  const person = createPerson({ keyframes: [{ timeSeconds: 2, positionCm: [20, 0, -40] }] });
  expect(samplePersonState(person, 1).positionCm).toEqual([10, 0, -20]);
});

test('interpolates yawDegrees between keyframes', () => {
  const person = createPerson({ keyframes: [{ timeSeconds: 2, yawDegrees: 60 }] });
  expect(samplePersonState(person, 1).yawDegrees).toBe(30);
});

test('blends poses between keyframes', () => {
  const person = createPerson({
    pose: ['waving'],
    keyframes: [{ timeSeconds: 2, pose: ['pointing'] }],
  });
  expect(samplePersonState(person, 1).armPoses.R).toEqual({ waving: 0.5, pointing: 0.5 });
});

test('inherits a field that a keyframe omits', () => {
  const person = createPerson({ yawDegrees: 20, keyframes: [{ timeSeconds: 1 }] });
  expect(samplePersonState(person, 2).yawDegrees).toBe(20);
});

test('assigns each arm to the last pose that uses it', () => {
  const person = createPerson({ pose: ['handsOnHips', 'waving'] });
  expect(samplePersonState(person, 0).armPoses).toEqual({
    L: { handsOnHips: 1 },
    R: { waving: 1 },
  });
});

test('assigns a mirrored pose to the opposite arm', () => {
  const person = createPerson({ pose: ['wavingMirrored'] });
  expect(samplePersonState(person, 0).armPoses).toEqual({ L: { wavingMirrored: 1 }, R: {} });
});

test('defaults the arms of a seated person to handsOnLap', () => {
  const person = createPerson({ seat: 'diningChair' });
  expect(samplePersonState(person, 0).armPoses.L).toEqual({ handsOnLap: 1 });
});

test('prefers an explicit gaze to the gaze of the pose', () => {
  const person = createPerson({ pose: ['lookingAtPhone'], gaze: 'camera' });
  expect(samplePersonState(person, 0).gazes).toEqual([{ gaze: 'camera', weight: 1 }]);
});

test('closes both eyelids at a blink time', () => {
  const person = createPerson({ blinkTimesSeconds: [1] });
  expect(samplePersonState(person, 1).actionUnits).toMatchObject({ AU45L: 1, AU45R: 1 });
});
