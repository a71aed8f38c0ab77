import { getApiUrl } from '../device-api-url';

const mockGetApiUrl = jest.fn();

jest.mock('react-native', () => ({
  TurboModuleRegistry: { getEnforcing: () => ({ getApiUrl: () => mockGetApiUrl() }) },
}));

it.each(['https://api.example.com', 'https://api.example.com/', ' https://api.example.com '])(
  'reads the build setting %j as a base address',
  (setting) => {
    mockGetApiUrl.mockReturnValue(setting);
    expect(getApiUrl()).toBe('https://api.example.com');
  },
);
