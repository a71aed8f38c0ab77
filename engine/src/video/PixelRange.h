#pragma once

#include <algorithm>

namespace takedeck {

/** The rows or columns from `start` to just before `end`. */
struct PixelRange {
  int start = 0;
  int end = 0;

  bool isEmpty() const { return start >= end; }
  int getCount() const { return std::max(0, end - start); }
  bool contains(PixelRange other) const { return start <= other.start && other.end <= end; }

  /** Returns the smallest range that contains both. */
  PixelRange merge(PixelRange other) const {
    if (isEmpty() || other.isEmpty()) {
      return isEmpty() ? other : *this;
    }
    return {std::min(start, other.start), std::max(end, other.end)};
  }

  /** Converts luma rows to the rows of plane `planeIndex` of a 4:2:0 picture, rounding outward. */
  PixelRange convertToPlane(size_t planeIndex) const {
    return planeIndex == 0 ? *this : PixelRange{start / 2, (end + 1) / 2};
  }
};

}  // namespace takedeck
