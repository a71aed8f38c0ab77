#include "source/live/InterleaveChroma.h"

#include <algorithm>

namespace takedeck {

std::vector<uint8_t> interleaveChroma(const ChromaPlanes& planes) {
  const size_t columnCount = planes.size.width;
  const size_t rowCount = planes.size.height;
  const size_t lastIndex =
      (rowCount - 1) * planes.rowStride + (columnCount - 1) * planes.pixelStride;
  if (lastIndex >= std::min(planes.blueBytes.size(), planes.redBytes.size())) {
    return {};
  }
  std::vector<uint8_t> chroma(2 * columnCount * rowCount);
  auto output = chroma.begin();
  for (size_t rowIndex = 0; rowIndex < rowCount; ++rowIndex) {
    for (size_t columnIndex = 0; columnIndex < columnCount; ++columnIndex) {
      const size_t index = rowIndex * planes.rowStride + columnIndex * planes.pixelStride;
      *output++ = planes.blueBytes[index];
      *output++ = planes.redBytes[index];
    }
  }
  return chroma;
}

}  // namespace takedeck
