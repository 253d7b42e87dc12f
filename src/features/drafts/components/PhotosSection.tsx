import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { logFailure } from '../../../core/errors/logFailure';
import { useServices } from '../../../core/services/servicesContext';
import { useUserDispatch } from '../../../core/store/storeHooks';
import { MAX_PHOTO_COUNT } from '../../../domain/reports/report';
import { AppText } from '../../../shared/components/basic/AppText';
import { Icon } from '../../../shared/components/basic/Icon';
import { Touchable } from '../../../shared/components/basic/Touchable';
import { Section } from '../../../shared/components/layout/Section';
import { PhotoGallery, THUMBNAIL_SIZE } from '../../../shared/components/media/PhotoGallery';
import { createStyleHook } from '../../../shared/design/palette';
import { cornerRadius, spacing } from '../../../shared/design/tokens';
import { attachPhoto } from '../data/draftActions';
import type { DraftForm } from '../data/useDraftForm';
import { PhotoCameraModal } from './PhotoCameraModal';

export function PhotosSection({ form, draftId }: { form: DraftForm; draftId: string }) {
  const styles = useStyles();
  const dispatch = useUserDispatch();
  const { localFiles } = useServices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const photos = useWatch({ control: form.control, name: 'photos' });
  const remainingCount = MAX_PHOTO_COUNT - photos.length;

  async function addPhotos(sourceUris: string[]) {
    for (const sourceUri of sourceUris) {
      const photo = await dispatch(attachPhoto(draftId, sourceUri));
      form.setValue('photos', [...form.getValues('photos'), photo].slice(0, MAX_PHOTO_COUNT));
    }
  }

  function deletePhoto(path: string) {
    const remainingPhotos = photos.filter(photo => photo.path !== path);
    form.setValue('photos', remainingPhotos);
    localFiles.removePath(path).catch(logFailure('Removing a photo'));
  }

  return (
    <Section label={`Photos · ${photos.length} of ${MAX_PHOTO_COUNT}`}>
      <PhotoGallery paths={photos.map(photo => photo.path)} onDelete={deletePhoto}>
        <Touchable
          aria-label="Add photo"
          disabled={remainingCount === 0}
          style={[styles.addButton, remainingCount === 0 && styles.disabled]}
          onPress={() => setIsCameraOpen(true)}
        >
          <Icon name="camera-plus-outline" size={26} color="accent" />
          <AppText variant="captionStrong" color="accent">
            Add photo
          </AppText>
        </Touchable>
      </PhotoGallery>
      {isCameraOpen && (
        <PhotoCameraModal
          maxPhotoCount={remainingCount}
          onPhotosTaken={addPhotos}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Section>
  );
}

const useStyles = createStyleHook(palette => ({
  addButton: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: palette.card,
    borderColor: palette.inputBorder,
    borderStyle: 'dashed',
    borderWidth: 1,
    borderRadius: cornerRadius.card,
  },
  disabled: { opacity: 0.4 },
}));
