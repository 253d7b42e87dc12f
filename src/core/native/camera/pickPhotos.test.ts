import { getUserMessage } from '../../errors/userMessage';
import { pickPhotos } from './pickPhotos';

jest.mock('react-native-image-crop-picker', () => ({ openPicker: jest.fn() }));

const { openPicker } = jest.requireMock<Record<string, jest.Mock>>(
  'react-native-image-crop-picker',
);

beforeEach(() => {
  openPicker.mockReset().mockResolvedValue([{ path: 'file:///android.jpg' }, { path: '/ios.jpg' }]);
});

it('returns file URIs for the paths of both platforms', async () => {
  expect(await pickPhotos(5)).toEqual(['file:///android.jpg', 'file:///ios.jpg']);
});

it('limits the result when the picker ignores maxFiles', async () => {
  expect(await pickPhotos(1)).toHaveLength(1);
});

it('does not open the picker when no photo may be added', async () => {
  await pickPhotos(0);

  expect(openPicker).not.toHaveBeenCalled();
});

it('returns no photos on cancel', async () => {
  openPicker.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

  expect(await pickPhotos(5)).toEqual([]);
});

it.each([
  ['E_NO_LIBRARY_PERMISSION', 'Allow it in the phone’s settings'],
  ['E_NO_IMAGE_DATA_FOUND', 'Choose another one'],
  ['E_CANNOT_SAVE_IMAGE', 'Free some space'],
  ['E_ACTIVITY_DOES_NOT_EXIST', 'Please try again'],
])('tells the user what to do after %s', async (code, expectedAdvice) => {
  openPicker.mockRejectedValue({ code });

  expect(await pickPhotos(5).catch(getUserMessage)).toContain(expectedAdvice);
});
