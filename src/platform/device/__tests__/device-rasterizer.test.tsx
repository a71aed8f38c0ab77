import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import RNFS from 'react-native-fs';
import Svg from 'react-native-svg';
import { deviceRasterizer } from '../device-rasterizer';

jest.mock('react-native-fs', () => ({ writeFile: jest.fn() }));

/** Runs one export, which resolves to the error if there is one. */
async function exportPicture(toDataURL: Svg['toDataURL'], elapsedMs = 100) {
  render(<deviceRasterizer.Surface />);
  let result: Promise<unknown> | undefined;
  act(() => {
    result = deviceRasterizer.writePng({ shapes: [] }, '/app/title.png').catch((error) => error);
  });
  screen.UNSAFE_getByType(Svg).instance.toDataURL = toDataURL;
  fireEvent(screen.getByTestId('raster-job'), 'layout');
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
  return result;
}

it('writes the exported base64 as a binary file', async () => {
  await exportPicture((callback) => callback('UE5H'));
  expect(RNFS.writeFile).toHaveBeenCalledWith('/app/title.png', 'UE5H', 'base64');
});

it('asks iOS for the size in points that gives 1920 by 1080 pixels', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const toDataURL = jest.fn((callback) => callback('UE5H'));
  await exportPicture(toDataURL);
  expect(toDataURL).toHaveBeenCalledWith(expect.any(Function), { width: 640, height: 360 });
});

it('rejects when the export never calls back', async () => {
  expect(await exportPicture(jest.fn(), 10_000)).toBeInstanceOf(Error);
});
