import { useEffect } from 'react';
import type { MediaPermission } from '@/services/mediaPermissions';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export type AttachmentSource = MediaPermission | 'library';

const explanations: Record<AttachmentSource, { title: string; message: string }> = {
  camera: {
    title: 'Evenstep can’t use the camera.',
    message: 'To photograph a joint, allow Camera for Evenstep in your phone’s settings.',
  },
  library: {
    title: 'Evenstep couldn’t open your photos.',
    message:
      'Check that your phone’s settings allow Photos. A photo kept in the cloud also needs a connection.',
  },
  microphone: {
    title: 'Evenstep can’t use the microphone.',
    message: 'To record a voice memo, allow Microphone for Evenstep in your phone’s settings.',
  },
};

/** iOS terminates an app when one of its permissions changes. */
const SAVE_FIRST_ADVICE = ' Save this flare first, as your phone may restart the app.';

interface Props {
  source: AttachmentSource;
  isInEditor: boolean;
  onAccessGranted: () => void;
}

export function AccessNotice({ source, isInEditor, onAccessGranted }: Props) {
  const { deviceEvents, mediaPermissions } = useServices();
  const { title, message } = explanations[source];

  useEffect(
    () =>
      deviceEvents.subscribeToForeground(async () => {
        if (source !== 'library' && (await mediaPermissions.hasAccess(source))) onAccessGranted();
      }),
    [deviceEvents, mediaPermissions, onAccessGranted, source],
  );

  return (
    <Notice
      tone="warning"
      title={title}
      message={isInEditor ? message + SAVE_FIRST_ADVICE : message}
    >
      <Button
        variant="secondary"
        size="medium"
        label="Open settings"
        onPress={mediaPermissions.openSettings}
      />
    </Notice>
  );
}
