import { screen } from '@testing-library/react-native';
import { openSessionShow, startWaitingPhone } from '../../../../test/phone-factories';
import { press, renderApp } from '../../../../test/render-app';
import { getJoinNumber } from '../../../domain/camera/camera-identity';

const CAMERA_IDS = ['5b0f6c1e-8a52-4d37-9c64-0e7d1f3a2b90', 'c41d9e07-36b8-4f15-a2d9-7b6e5c80f143'];

beforeEach(() => jest.useFakeTimers());

it('asks to join under the device’s name', async () => {
  const { getSocket, platform } = await startWaitingPhone();
  expect(getSocket().messages).toContainEqual({ type: 'join', name: platform.deviceName });
});

it('derives different numbers from different camera ids', () => {
  expect(getJoinNumber(CAMERA_IDS[0])).not.toBe(getJoinNumber(CAMERA_IDS[1]));
});

it('shows a waiting phone its number', async () => {
  const phone = await startWaitingPhone();
  phone.getSocket().receive({ type: 'pending', cameraId: CAMERA_IDS[0] });
  await renderApp(phone);
  await press('Camera', 'tab');
  expect(screen.getByLabelText(`Number ${getJoinNumber(CAMERA_IDS[0])}`)).toBeOnTheScreen();
});

it('shows the operator the number of a waiting phone', async () => {
  const show = await openSessionShow();
  const { cameraId } = show.joinPhone();
  await renderApp(show);
  await press('Sources');
  await press('Review');
  expect(screen.getByLabelText(`Number ${getJoinNumber(cameraId)}`)).toBeOnTheScreen();
});

it('tells a second phone of the same name what its source is called', async () => {
  const show = await openSessionShow();
  show.addPhone('Pixel 8');
  show.addPhone('Pixel 8');
  expect(show.getMessages('accept')).toMatchObject([
    { settings: { cameraName: 'Pixel 8' } },
    { settings: { cameraName: 'Pixel 8 2' } },
  ]);
});

it('tells a phone when its source is renamed', async () => {
  const show = await openSessionShow();
  show.services.sources.updateSource(show.addPhone().source, { name: 'Balcony' });
  expect(show.getMessages('accept').at(-1)).toMatchObject({ settings: { cameraName: 'Balcony' } });
});
