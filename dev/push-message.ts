/** The bytes before the pixels of a pushed picture: its fields as JSON, padded with spaces. */
export const PUSH_HEADER_BYTE_COUNT = 256;

export interface PushHeader {
  sourceId: string;
  width: number;
  height: number;
}
