import { EditorScreen } from '@/features/editor/EditorScreen';
import { useAppDispatch } from '@/store/hooks';
import { saveProfile } from '@/store/profileThunks';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function ProfileEditorScreen() {
  const dispatch = useAppDispatch();
  const form = useProfileForm();
  return (
    <EditorScreen
      title="Your profile"
      noun="profile"
      form={form}
      onSave={(values) => dispatch(saveProfile(values))}
    >
      <ProfileFields form={form} />
    </EditorScreen>
  );
}
