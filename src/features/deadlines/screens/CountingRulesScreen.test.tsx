import { fireEvent, screen } from '@testing-library/react-native';

import type { CountingSettings } from '@/api/generated/api.schemas';
import { mockResponse } from '@test/api';
import { renderScreen } from '@test/render';

import { CountingRulesScreen } from './CountingRulesScreen';

function buildSettings(rollsForward: boolean | null): CountingSettings {
  const states = [{ stateCode: 'MN', dayUnit: null, rollsForward, endTime: null }];
  return {
    presets: [{ stateCode: 'MN', stateName: 'Minnesota', description: 'Calendar days.' }],
    offices: [{ officeId: 'office-1', officeName: 'Lakes office', states }],
  };
}

it('saves an office’s override and lists it', async () => {
  mockResponse('get', '/counting-rules', buildSettings(null));
  const requests = mockResponse('put', '/counting-rules', buildSettings(true));
  renderScreen(<CountingRulesScreen />);

  fireEvent.press(await screen.findByRole('button', { name: /Minnesota/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Moves forward' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('A weekend or holiday deadline moves forward.')).toBeOnTheScreen();
  expect(requests[0]?.body).toEqual({
    officeId: 'office-1',
    stateCode: 'MN',
    dayUnit: null,
    rollsForward: true,
    endTime: null,
  });
});
