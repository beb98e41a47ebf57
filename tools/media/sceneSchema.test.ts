import { parseScenes, type Scene } from './sceneSchema';

const PERSON = { id: 'Female_Adult_01' };

function parseScene(overrides: object): Scene | undefined {
  return parseScenes(JSON.stringify([{ name: 'scene', people: [PERSON], ...overrides }]))[0];
}

test('accepts a name that contains a directory', () => {
  expect(parseScene({ name: 'body/body-0042' })?.name).toBe('body/body-0042');
});

test.each(['../body', '/body', 'body/../../scene', 'body/'])('rejects the name %s', (name) => {
  expect(() => parseScene({ name })).toThrow('name');
});

test('converts a single pose to a list', () => {
  const scene = parseScene({ people: [{ ...PERSON, pose: 'waving' }] });
  expect(scene?.people[0]?.pose).toEqual(['waving']);
});

test.each(['pose', 'expression', 'seat'])('reports an unknown %s by name', (field) => {
  const people = [{ ...PERSON, [field]: 'missing' }];
  expect(() => parseScene({ people })).toThrow(`Unknown ${field} "missing"`);
});

test('reports an unknown prop by name', () => {
  const props = [{ name: 'piano', positionCm: [0, 0, 0] }];
  expect(() => parseScene({ props })).toThrow('Unknown prop "piano"');
});

test('rejects a duplicate person', () => {
  expect(() => parseScene({ people: [PERSON, PERSON] })).toThrow('occurs more than once');
});

test('rejects a gaze.personIndex that is out of range', () => {
  const people = [{ ...PERSON, gaze: { personIndex: 1 } }];
  expect(() => parseScene({ people })).toThrow('gaze.personIndex 1');
});
