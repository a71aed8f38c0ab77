export interface PickedFile {
  name: string;
  uri: string;
}

export interface MediaPicker {
  /** Resolves to null if the operator cancels. */
  pickFile(kind: 'image' | 'media', origin: 'files' | 'photos'): Promise<PickedFile | null>;
}
