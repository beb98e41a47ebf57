import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getAccessibleElements, getLabel, getStyle, getTextContent } from '../hostTree';
import { renderScreenState, SCREEN_STATES, STATES_BY_ROUTE } from './screenStates';

const SPOKEN_ROLES = ['button', 'radio', 'switch', ...(Platform.OS === 'android' ? ['tab'] : [])];
const REQUIRED_STATE_BY_ROLE = { radio: 'checked', switch: 'checked', tab: 'selected' };

function findControlFaults(control) {
  const { role, accessibilityState } = control.props;
  const requiredState = REQUIRED_STATE_BY_ROLE[role];
  const { minHeight, minWidth } = getStyle(control);
  return [
    !SPOKEN_ROLES.includes(role) && 'no role that the screen reader speaks',
    !getLabel(control) && 'no name',
    requiredState &&
      typeof accessibilityState[requiredState] !== 'boolean' &&
      `no ${requiredState} state`,
    !(minHeight >= 48 && minWidth >= 48) && 'target under 48 dp',
  ]
    .filter(Boolean)
    .map((fault) => `${getLabel(control) ?? getTextContent(control)}: ${fault}`);
}

test('the screen states cover every route', () => {
  const routes = readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', '').replaceAll('\\', '/'));
  expect(Object.keys(STATES_BY_ROUTE).sort()).toEqual(routes.sort());
});

describe.each(SCREEN_STATES)('$name', (state) => {
  test('gives each control a role, a name, a state and a 48 dp target', async () => {
    await renderScreenState(state);
    const controls = getAccessibleElements().filter(({ props }) => props.onClick);
    expect(controls).not.toHaveLength(0);
    expect(controls.flatMap(findControlFaults)).toEqual([]);
  });

  test('marks a heading', async () => {
    await renderScreenState(state);
    expect(screen.queryAllByRole('heading')).not.toHaveLength(0);
  });
});
