import { getApiUrl, getLegalUrls } from '../device-build-settings';

const mockGetApiUrl = jest.fn();

jest.mock('react-native', () => ({
  TurboModuleRegistry: {
    getEnforcing: () => ({
      getApiUrl: () => mockGetApiUrl(),
      getTermsUrl: () => 'https://example.com/terms',
      getPrivacyUrl: () => 'https://example.com/privacy',
    }),
  },
}));

it.each(['https://api.example.com', 'https://api.example.com/', ' https://api.example.com '])(
  'reads the build setting %j as a base address',
  (setting) => {
    mockGetApiUrl.mockReturnValue(setting);
    expect(getApiUrl()).toBe('https://api.example.com');
  },
);

it('reads the addresses of the terms and the privacy policy', () => {
  expect(getLegalUrls()).toEqual({
    terms: 'https://example.com/terms',
    privacy: 'https://example.com/privacy',
  });
});
