import { Dimensions, Platform } from 'react-native';
import { getDeviceClass } from '../device-class';

afterEach(() => jest.restoreAllMocks());

it.each([
  [915, 412, 'phone'],
  [600, 960, 'tablet'],
])('classifies an Android screen of %d by %d as a %s', (width, height, expectedClass) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height, scale: 2, fontScale: 1 });
  expect(getDeviceClass()).toBe(expectedClass);
});

it('classifies an iPad as a tablet', () => {
  jest.spyOn(Platform as { isPad: boolean }, 'isPad', 'get').mockReturnValue(true);
  expect(getDeviceClass()).toBe('tablet');
});
