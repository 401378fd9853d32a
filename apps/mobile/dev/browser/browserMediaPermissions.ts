import { expoMediaPermissions, type MediaPermissions } from '@/services/mediaPermissions';

export const browserMediaPermissions: MediaPermissions = {
  ...expoMediaPermissions,
  openSettings: async () => alert('On a phone this opens Settings. Here, use the site settings.'),
};
