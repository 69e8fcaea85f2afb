import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { useRuntime } from '@/context/RuntimeContext';
import { useOpenSystemSettings } from '@/hooks/common/useOpenSystemSettings';
import { useOverlay } from '@/hooks/common/useOverlay';
import { useToast } from '@/hooks/common/useToast';
import type { LocalPhoto, PhotoSource } from '@/services/types';

interface PhotoPickerActions {
  pickPhoto: (source: PhotoSource) => Promise<void>;
  /** Lets the user choose the source. `extraItems` follow Camera and Library. */
  openSourceMenu: (extraItems?: MenuItem[]) => void;
}

/** Picks a photo, and handles a denied permission and an unreadable file. */
export function usePhotoPicker(onPhotoPicked: (photo: LocalPhoto) => void): PhotoPickerActions {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const openSystemSettings = useOpenSystemSettings();
  const { openOverlay } = useOverlay();
  const { showToast } = useToast();

  function showCameraDeniedDialog(): void {
    openOverlay(
      <Dialog
        title={t('photos.cameraDenied.title')}
        message={t('photos.cameraDenied.message')}
        confirmLabel={t('common.openSettings')}
        onConfirmPress={openSystemSettings}
      />,
    );
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    try {
      const result = await services.photos.pickPhoto(source);
      if (result.type === 'picked') onPhotoPicked(result.photo);
      if (result.type === 'denied') showCameraDeniedDialog();
    } catch {
      showToast({ type: 'error', message: t('photos.unreadable') });
    }
  }

  function openSourceMenu(extraItems: MenuItem[] = []): void {
    const items: MenuItem[] = [
      { icon: 'camera-outline', label: t('photos.camera'), onPress: () => void pickPhoto('camera') },
      { icon: 'images-outline', label: t('photos.library'), onPress: () => void pickPhoto('library') },
    ];
    openOverlay(<MenuSheet title={t('photos.add')} items={[...items, ...extraItems]} />);
  }

  return { pickPhoto, openSourceMenu };
}
