import { check, request } from 'react-native-permissions';

import { microphonePermission } from '../microphonePermission';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the check result %s to %s', async (result, expectedStatus) => {
  check.mockResolvedValue(result);

  expect(await microphonePermission.getStatus()).toBe(expectedStatus);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
])('maps the request result %s to %s', async (result, expectedStatus) => {
  request.mockResolvedValue(result);

  expect(await microphonePermission.request()).toBe(expectedStatus);
});
