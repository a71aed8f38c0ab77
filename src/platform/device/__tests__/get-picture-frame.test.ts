import { getPictureFrame } from '../get-picture-frame';

const FORMAT = { width: 1280, height: 720 };
const LANDSCAPE_SIZE = { width: 800, height: 360 };
const PORTRAIT_SIZE = { width: 360, height: 800 };

it('centers a wide picture on a landscape screen', () => {
  const expected = { left: 80, top: 0, width: 640, height: 360 };
  expect(getPictureFrame(FORMAT, LANDSCAPE_SIZE, LANDSCAPE_SIZE)).toEqual(expected);
});

it('centers a tall picture on a portrait screen', () => {
  const expected = { left: 0, top: 80, width: 360, height: 640 };
  expect(getPictureFrame(FORMAT, PORTRAIT_SIZE, PORTRAIT_SIZE)).toEqual(expected);
});

it('keeps the picture wide in a tall window of a landscape screen', () => {
  const expected = { left: 0, top: 90, width: 320, height: 180 };
  expect(getPictureFrame(FORMAT, { width: 320, height: 360 }, LANDSCAPE_SIZE)).toEqual(expected);
});
