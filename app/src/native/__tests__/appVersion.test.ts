import { appVersion } from '../appVersion';

jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.0',
  getBuildNumber: () => '12',
}));

it('joins the version and the build number', () => {
  expect(appVersion).toBe('1.2.0 (12)');
});
