import { openOutputShow, type OutputShow } from '../../../../test/open-output-show';

let show: OutputShow;
let toastMessages: string[];

beforeEach(async () => {
  jest.useFakeTimers();
  show = await openOutputShow();
  toastMessages = [];
  show.stores.toasts.subscribe(({ toast }) => toast && toastMessages.push(toast.message));
});
afterEach(() => jest.useRealTimers());

function reportThermalStates(...states: boolean[]) {
  for (const isOverheating of states) {
    show.platform.thermalState.isOverheating = () => isOverheating;
    show.reportLoad(0);
  }
}

it('warns once while the device stays hot', () => {
  reportThermalStates(false, true, true);
  expect(toastMessages).toEqual([expect.stringContaining('This device is hot')]);
});

it('warns again after the device has cooled down', () => {
  reportThermalStates(true, false, true);
  expect(toastMessages).toHaveLength(2);
});

it('announces an overload once while it lasts', () => {
  [0.2, 0.2, 0.2, 0.2].forEach(show.reportLoad);
  expect(toastMessages).toEqual([expect.stringContaining('can’t keep up')]);
});
