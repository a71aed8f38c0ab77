export const NDI_URL = 'https://ndi.video';
