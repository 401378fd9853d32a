import { EditorScreen } from '@/features/editor/EditorScreen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveProfile } from '@/store/profileThunks';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function ProfileEditorScreen() {
  const dispatch = useAppDispatch();
  const userId = useAppSelector((state) => state.account.owner?.userId ?? '');
  const form = useProfileForm();
  return (
    <EditorScreen
      title="Your profile"
      noun="profile"
      form={form}
      reference={{ recordType: 'user', id: userId }}
      onSave={(values) => dispatch(saveProfile(values))}
    >
      <ProfileFields form={form} />
    </EditorScreen>
  );
}
