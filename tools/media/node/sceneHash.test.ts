import { ACTION_UNITS } from '../presets/actionUnits';
import { EXPRESSIONS } from '../presets/expressions';
import { parseScenes } from '../sceneSchema';
import { computeSceneHash } from './sceneHash';

function hashHappyScene(personFields: object = {}): string {
  const people = [{ id: 'Male_Adult_07', expression: 'happy', ...personFields }];
  return parseScenes(JSON.stringify([{ name: 'smile', people }]))
    .map(computeSceneHash)
    .join();
}

afterEach(() => jest.restoreAllMocks());

test('changes when a scene field changes', () => {
  expect(hashHappyScene({ intensity: 0.5 })).not.toBe(hashHappyScene({ intensity: 0.7 }));
});

test('ignores the order of scene fields', () => {
  expect(hashHappyScene({ intensity: 0.5, yawDegrees: 20 })).toBe(
    hashHappyScene({ yawDegrees: 20, intensity: 0.5 }),
  );
});

test("changes when the scene's expression preset changes", () => {
  const originalHash = hashHappyScene();
  jest.replaceProperty(EXPRESSIONS, 'happy', { actionUnits: { AU12: 0.1 } });
  expect(hashHappyScene()).not.toBe(originalHash);
});

test("changes when an action unit of the scene's expression changes", () => {
  const originalHash = hashHappyScene();
  jest.replaceProperty(ACTION_UNITS, 'AU6', { cheekRaise: 2 });
  expect(hashHappyScene()).not.toBe(originalHash);
});

test('ignores a preset that the scene does not use', () => {
  const originalHash = hashHappyScene();
  jest.replaceProperty(EXPRESSIONS, 'sad', { actionUnits: { AU15: 0.1 } });
  expect(hashHappyScene()).toBe(originalHash);
});
