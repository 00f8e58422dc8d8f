import { renderAsync, screen } from '@testing-library/react-native';
import { createRef, Suspense } from 'react';
import { NativeModules, Platform, View } from 'react-native';
import { contacts } from '../../src/services/phone/contacts';
import { photos } from '../../src/services/phone/photos';

// The camera's native half is C++, with no module to stand in for.
jest.mock('react-native-vision-camera', () => {
  const { View } = require('react-native');
  return {
    Camera: props => <View testID="camera" {...props} />,
    CommonResolutions: {},
    usePhotoOutput: () => ({
      capturePhotoToFile: async () => ({ filePath: '/tmp/Vision Camera.jpg' }),
    }),
  };
});

const { ImagePicker, ImageResizer, RNPermissions, SelectContact } =
  NativeModules;

beforeEach(() => RNPermissions.request.mockResolvedValue('granted'));

describe('contacts', () => {
  const landline = { number: '022 2345 6789', type: 'Work' };
  const mobile = { number: '+91 98765-43210', type: 'Mobile' };

  test.each([
    [{ name: 'Ramesh ', phones: [landline, mobile] }, 'Ramesh', mobile.number],
    [{ name: 'Ramesh', phones: [] }, 'Ramesh', undefined],
    [{ phones: [landline] }, '', landline.number],
  ])('%j is picked', async (native, name, phone) => {
    SelectContact.openContactSelection.mockResolvedValue(native);
    expect(await contacts.pick()).toEqual({
      status: 'picked',
      contact: { name, phone },
    });
  });

  test.each([
    ['granted', 'cancelled'],
    ['denied', Platform.select({ android: 'denied', ios: 'cancelled' })],
    ['blocked', Platform.select({ android: 'denied', ios: 'cancelled' })],
  ])('with permission %s, picking nobody is %s', async (permission, status) => {
    RNPermissions.request.mockResolvedValue(permission);
    SelectContact.openContactSelection.mockRejectedValue({
      code: 'E_CONTACT_CANCELLED',
    });
    expect(await contacts.pick()).toEqual({ status });
  });
});

describe('photos', () => {
  const pickWhenGalleryGives = response => {
    ImagePicker.launchImageLibrary.mockImplementation((_, done) =>
      done(response),
    );
    return photos.pickFromGallery(3);
  };

  test('the gallery gives its pictures, none when cancelled, or an error', async () => {
    expect(
      await pickWhenGalleryGives({ assets: [{ uri: 'file:///a.jpg' }] }),
    ).toEqual(['file:///a.jpg']);
    expect(ImagePicker.launchImageLibrary.mock.lastCall[0]).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 3,
    });
    expect(await pickWhenGalleryGives({ didCancel: true })).toEqual([]);
    await expect(pickWhenGalleryGives({ errorCode: 'others' })).rejects.toThrow(
      'others',
    );
  });

  test('a picture is scaled down to 1600 px without its EXIF, at the best quality under 2 MB', async () => {
    ImageResizer.createResizedImage
      .mockResolvedValueOnce({ uri: 'file:///80.jpg', size: 2_000_001 })
      .mockResolvedValueOnce({ uri: 'file:///60.jpg', size: 2_000_000 });
    expect(await photos.compress('file:///a.heic')).toEqual({
      uri: 'file:///60.jpg',
      sizeBytes: 2_000_000,
    });
    expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
      'file:///a.heic',
      1600,
      1600,
      'JPEG',
      60,
      'contain',
      true,
      0,
      null,
      false,
    );
  });

  test('a picture that never fits is refused', async () => {
    ImageResizer.createResizedImage.mockResolvedValue({ size: 3_000_000 });
    await expect(photos.compress('file:///a.jpg')).rejects.toThrow(
      'photoTooLarge',
    );
  });

  test("the camera asks for this platform's permission", async () => {
    expect(await photos.requestCamera()).toBe(true);
    expect(RNPermissions.request).toHaveBeenLastCalledWith(
      `${Platform.OS}.permission.CAMERA`,
    );
    RNPermissions.request.mockResolvedValue('blocked');
    expect(await photos.requestCamera()).toBe(false);
  });

  test("the viewfinder turns the camera's path into a URI", async () => {
    const shutter = createRef();
    await renderAsync(
      <Suspense fallback={<View />}>
        <photos.Viewfinder ref={shutter} active />
      </Suspense>,
    );
    expect(screen.getByTestId('camera')).toHaveProp('isActive', true);
    expect(await shutter.current.takePhoto()).toBe(
      'file:///tmp/Vision%20Camera.jpg',
    );
  });
});
