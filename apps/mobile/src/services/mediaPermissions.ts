import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

export type MediaPermission = 'camera' | 'microphone';

export interface MediaPermissions {
  /** Shows the system's prompt if it still may, and returns whether access is granted. */
  requestAccess: (permission: MediaPermission) => Promise<boolean>;
  hasAccess: (permission: MediaPermission) => Promise<boolean>;
  openSettings: () => Promise<void>;
}

const permissionCalls = {
  camera: { request: requestCameraPermissionsAsync, get: getCameraPermissionsAsync },
  microphone: { request: requestRecordingPermissionsAsync, get: getRecordingPermissionsAsync },
};

export const expoMediaPermissions: MediaPermissions = {
  requestAccess: async (permission) => (await permissionCalls[permission].request()).granted,
  hasAccess: async (permission) => (await permissionCalls[permission].get()).granted,
  openSettings: () => Linking.openSettings(),
};
