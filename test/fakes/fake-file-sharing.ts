export function createFakeFileSharing() {
  const sharedUris: string[] = [];
  return { sharedUris, shareFile: async (uri: string) => void sharedUris.push(uri) };
}
