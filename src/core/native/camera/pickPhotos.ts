import { openPicker } from 'react-native-image-crop-picker';
import { getErrorCode, UserFacingError } from '../../errors/userMessage';
import { MAX_PHOTO_SIDE_PIXELS } from '../../services/captureServices';

const USER_MESSAGES_BY_CODE: Partial<Record<string, string>> = {
  E_NO_LIBRARY_PERMISSION:
    'Brewslip isn’t allowed to open your photos. Allow it in the phone’s settings, or take a new photo.',
  E_NO_IMAGE_DATA_FOUND: 'One of these photos can’t be opened. Choose another one.',
  E_CANNOT_SAVE_IMAGE: 'The photo can’t be saved. Free some space on this phone and try again.',
};

export async function pickPhotos(maxCount: number): Promise<string[]> {
  // The iOS picker reads maxFiles 0 as "no limit".
  if (maxCount < 1) {
    return [];
  }
  try {
    const images = await openPicker({
      mediaType: 'photo',
      multiple: true,
      maxFiles: maxCount,
      compressImageMaxWidth: MAX_PHOTO_SIDE_PIXELS,
      compressImageMaxHeight: MAX_PHOTO_SIDE_PIXELS,
      // A small image is converted to JPEG only with forceJpg (iOS) and a quality below 1 (Android).
      forceJpg: true,
      compressImageQuality: 0.8,
    });
    // Older Android pickers ignore maxFiles, and only Android's paths have a scheme.
    return images
      .slice(0, maxCount)
      .map(({ path }) => (path.startsWith('file://') ? path : `file://${path}`));
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'E_PICKER_CANCELLED') {
      return [];
    }
    const userMessage = USER_MESSAGES_BY_CODE[code];
    throw userMessage ? new UserFacingError(userMessage) : error;
  }
}
