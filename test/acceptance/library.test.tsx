import { fireEvent, screen } from '@testing-library/react-native';

import { PURCHASED } from '../factories';
import { pressControl, renderApp, restartApp } from '../renderApp';

describe('check 10: rehearsal', () => {
  async function saveRehearsalAndRestart() {
    const app = await renderApp({
      url: '/out-loud/outLoud-0001',
      profile: { entitlement: PURCHASED },
    });
    fireEvent.changeText(screen.getByLabelText('Your reply'), 'First draft');
    await pressControl('Save');
    return restartApp(app, '/rehearsals');
  }

  test('lists a saved rehearsal after a restart', async () => {
    await saveRehearsalAndRestart();

    expect(screen.getByText('First draft')).toBeOnTheScreen();
  });

  test('lists an edit after a restart', async () => {
    const app = await saveRehearsalAndRestart();
    await pressControl(/^Edit:/);
    fireEvent.changeText(screen.getByLabelText('Your reply'), 'Second draft');
    await pressControl('Save');
    await restartApp(app, '/rehearsals');

    expect(screen.getByText('Second draft')).toBeOnTheScreen();
    expect(screen.queryByText('First draft')).toBeNull();
  });

  test('omits a deleted rehearsal after a restart', async () => {
    const app = await saveRehearsalAndRestart();
    await pressControl(/^Delete:/);
    await pressControl('Delete');
    await restartApp(app, '/rehearsals');

    expect(screen.getByText('No rehearsals yet')).toBeOnTheScreen();
  });
});

describe('check 11: glossary search', () => {
  test('shows "No cues match" for "zzz"', async () => {
    await renderApp({ url: '/library' });
    await pressControl('Glossary', 'tab');
    fireEvent.changeText(screen.getByLabelText('Search cues'), 'zzz');

    expect(screen.getByText('No cues match')).toBeOnTheScreen();
  });
});
