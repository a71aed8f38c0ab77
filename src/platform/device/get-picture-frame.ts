interface Size {
  width: number;
  height: number;
}

export interface PictureFrame extends Size {
  left: number;
  top: number;
}

/** Fits and centers a camera's picture in a view. The picture turns with the screen. */
export function getPictureFrame(format: Size, viewSize: Size, screenSize: Size): PictureFrame {
  const isPortrait = screenSize.height > screenSize.width;
  const aspectRatio = isPortrait ? format.height / format.width : format.width / format.height;
  const width = Math.min(viewSize.width, viewSize.height * aspectRatio);
  const height = width / aspectRatio;
  return { left: (viewSize.width - width) / 2, top: (viewSize.height - height) / 2, width, height };
}
