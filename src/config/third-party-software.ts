export const NDI_URL = 'https://ndi.video';

/** The main components that ship in the app. Each `url` leads to its source and licence text. */
export const THIRD_PARTY_SOFTWARE = [
  { name: 'FFmpeg', license: 'LGPL 3', url: 'https://ffmpeg.org/legal.html' },
  { name: 'SRT', license: 'MPL 2.0', url: 'https://github.com/Haivision/srt' },
  { name: 'OpenSSL', license: 'Apache 2.0', url: 'https://github.com/openssl/openssl' },
  { name: 'libvpx', license: 'BSD 3-Clause', url: 'https://github.com/webmproject/libvpx' },
  { name: 'libebur128', license: 'MIT', url: 'https://github.com/jiixyj/libebur128' },
  { name: 'GLM', license: 'MIT', url: 'https://github.com/g-truc/glm' },
  { name: 'zlib', license: 'zlib', url: 'https://zlib.net/zlib_license.html' },
  { name: 'JSON for Modern C++', license: 'MIT', url: 'https://github.com/nlohmann/json' },
  { name: 'React Native', license: 'MIT', url: 'https://github.com/facebook/react-native' },
  { name: 'React Navigation', license: 'MIT', url: 'https://github.com/react-navigation' },
  { name: 'Geist', license: 'SIL Open Font 1.1', url: 'https://github.com/vercel/geist-font' },
  { name: 'Lucide', license: 'ISC', url: 'https://lucide.dev/license' },
];
