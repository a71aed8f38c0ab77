import { render, screen } from '@testing-library/react-native';
import { DeviceVideoView } from '../DeviceVideoView';

it('passes its feed to the native view and lets touches through', () => {
  render(<DeviceVideoView feed="program" />);
  expect(screen.toJSON()).toMatchObject({
    type: 'EngineVideoView',
    props: { feed: 'program', pointerEvents: 'none' },
  });
});
