#include "source/MediaProbe.h"

#include "core/EngineError.h"
#include "source/FrameConverter.h"
#include "source/StreamDecoder.h"

namespace takedeck {

namespace {

/** A file whose index points past its end was cut short, for example by an aborted copy. */
bool isTruncated(const StreamDecoder& decoder) {
  AVStream* stream = &decoder.getStream();
  const AVIndexEntry* lastEntry =
      avformat_index_get_entry(stream, avformat_index_get_entries_count(stream) - 1);
  AVIOContext* input = decoder.getDemuxer().pb;
  return lastEntry != nullptr && input != nullptr &&
         lastEntry->pos + lastEntry->size > avio_size(input);
}

void readClipTiming(const StreamDecoder& decoder, MediaInfo& info) {
  AVFormatContext& demuxer = decoder.getDemuxer();
  const AVStream& stream = decoder.getStream();
  if ((stream.disposition & AV_DISPOSITION_ATTACHED_PIC) != 0 || decoder.getDurationUs() <= 0) {
    throw EngineError("noVideo", "The file has a still picture and no video");
  }
  info.durationUs = decoder.getDurationUs();
  info.frameRate = decoder.getFrameRate();
  const AVCodec* audioCodec = nullptr;
  info.hasAudio = av_find_best_stream(&demuxer, AVMEDIA_TYPE_AUDIO, -1, -1, &audioCodec, 0) >= 0;
}

}  // namespace

void to_json(Json& json, const MediaInfo& info) {
  json = {{"width", info.displaySize.width}, {"height", info.displaySize.height},
          {"frameRate", info.frameRate},     {"durationUs", info.durationUs},
          {"hasAudio", info.hasAudio},       {"hasAlpha", info.hasAlpha}};
}

MediaInfo probeMedia(const std::string& path, MediaKind kind) {
  StreamDecoder decoder(path, AVMEDIA_TYPE_VIDEO);
  auto picture = decoder.decodeFrame();
  if (!picture || isTruncated(decoder)) {
    throw EngineError("damagedFile", "Cannot decode " + path);
  }

  // A clip's later frames may be transparent although its first is opaque, unless a palette rules
  // that out.
  const bool mayGainAlpha =
      kind == MediaKind::Clip && hasAlphaChannel(*picture) && picture->format != AV_PIX_FMT_PAL8;
  MediaInfo info{.firstFrame = FrameConverter().convert(std::move(picture), decoder.getStream())};
  info.hasAlpha = mayGainAlpha || info.firstFrame->hasAlpha;
  info.displaySize = info.firstFrame->displaySize;
  if (kind == MediaKind::Clip) {
    readClipTiming(decoder, info);
  }
  return info;
}

void startMediaProbe(EngineContext& context, const Json& command) {
  const auto kind = readEnum<MediaKind>(command, "kind",
                                        {{"image", MediaKind::Image}, {"media", MediaKind::Clip}});
  context.backgroundTasks.post([&context, kind, requestId = readString(command, "requestId"),
                                path = readString(command, "path")] {
    try {
      context.events.emit("mediaProbed",
                          {{"requestId", requestId}, {"info", probeMedia(path, kind)}});
    } catch (const std::exception& error) {
      context.events.emit("mediaProbed", {{"requestId", requestId},
                                          {"errorCode", getErrorCode(error, "damagedFile")}});
    }
  });
}

}  // namespace takedeck
