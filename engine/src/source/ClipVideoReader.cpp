#include "source/ClipVideoReader.h"

#include "core/EngineError.h"

namespace takedeck {

void ClipVideoReader::seek(int64_t positionUs) {
  if (!decoder_) {
    decoder_.emplace(path_, AVMEDIA_TYPE_VIDEO);
  }
  decoder_->seek(positionUs);
  loopStartUs_ = 0;
  seekPositionUs_ = positionUs;
  nextPicture_ = decoder_->decodeFrame();
}

ClipVideoReader::Item ClipVideoReader::readItem() {
  if (!nextPicture_) {
    const int64_t nextLoopStartUs = loopStartUs_ + durationUs_;
    seek(0);
    loopStartUs_ = nextLoopStartUs;
  }
  if (!nextPicture_) {
    throw EngineError("damagedFile", "No picture in " + path_);
  }

  FfmpegPtr<AVFrame> picture;
  do {
    picture = std::exchange(nextPicture_, decoder_->decodeFrame());
  } while (nextPicture_ && decoder_->getPositionUs(*nextPicture_) <= seekPositionUs_);

  const int64_t timeUs = loopStartUs_ + decoder_->getPositionUs(*picture);
  return {timeUs, converter_.convert(std::move(picture), decoder_->getStream())};
}

}  // namespace takedeck
