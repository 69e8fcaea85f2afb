import { useRuntime } from '@/context/RuntimeContext';
import { usePhotoUpload } from '@/hooks/photos/usePhotoUpload';

export interface ProfileValues {
  nickname: string;
  /** The saved avatar, or null when there is none or the member has removed it. */
  avatarUrl: string | null;
  /** A picked photo, which replaces `avatarUrl`. */
  photoUri: string | null;
}

interface ProfileSaver {
  saveProfile: (values: ProfileValues) => Promise<void>;
  uploadProgress: number | null;
}

export function useSaveProfile(): ProfileSaver {
  const { sessionActions } = useRuntime();
  const { sendWithPhoto, uploadProgress } = usePhotoUpload();

  function saveProfile({ nickname, avatarUrl, photoUri }: ProfileValues): Promise<void> {
    return sendWithPhoto(photoUri === null ? null : { uri: photoUri }, (uploadedUrl) => {
      // An upload attaches only once, so an unchanged avatar is left out of the update.
      const isAvatarUnchanged = uploadedUrl === null && avatarUrl !== null;
      return sessionActions.updateProfile(isAvatarUnchanged ? { nickname } : { nickname, avatarUrl: uploadedUrl });
    });
  }

  return { saveProfile, uploadProgress };
}
