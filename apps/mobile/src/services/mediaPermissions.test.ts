import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import {
  getCameraPermissionsAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { expoMediaPermissions } from './mediaPermissions';

jest.mock('expo-image-picker');

const denial = {
  status: PermissionStatus.DENIED,
  granted: false,
  canAskAgain: false,
  expires: 'never',
} as const;

describe.each([
  ['camera', requestCameraPermissionsAsync, getCameraPermissionsAsync],
  ['microphone', requestRecordingPermissionsAsync, getRecordingPermissionsAsync],
] as const)('%s', (permission, requestPermission, getPermission) => {
  test('a refused request grants no access', async () => {
    jest.mocked(requestPermission).mockResolvedValue(denial);

    expect(await expoMediaPermissions.requestAccess(permission)).toBe(false);
  });

  test('access granted in system settings is detected', async () => {
    jest
      .mocked(getPermission)
      .mockResolvedValue({ ...denial, status: PermissionStatus.GRANTED, granted: true });

    expect(await expoMediaPermissions.hasAccess(permission)).toBe(true);
  });
});
