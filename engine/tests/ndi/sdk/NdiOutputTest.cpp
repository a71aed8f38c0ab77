#include "ndi/sdk/NdiSdk.h"
#include "ndi/sdk/NdiSdkTest.h"

#ifdef TAKEDECK_HAS_NDI

namespace takedeck::test {

/** Reads UYVY, because the SDK's own conversion to RGB is up to 5% off. */
Rgb readFirstPixel(const NDIlib_video_frame_v2_t& video) {
  const auto pixel = allocatePicture(AV_PIX_FMT_NV12, {2, 2});
  pixel->data[0][0] = video.p_data[1];
  pixel->data[1][0] = video.p_data[0];
  pixel->data[1][1] = video.p_data[2];
  return readColor(*pixel, 0, 0);
}

/** Receives the engine's output directly with the SDK. */
class NdiOutputTest : public NdiSdkTest {
 protected:
  NdiOutputTest() {
    engine.showSources({createColorSource("red", "#ff0000"), createColorSource("blue", "#0000ff")});
    const NDIlib_recv_create_v3_t settings(NDIlib_source_t("TEST (Output)"),
                                           NDIlib_recv_color_format_UYVY_RGBA);
    receiver =
        ownInstance(NDIlib_recv_create_v3(&settings), NDIlib_recv_destroy, "NDIlib_recv_create_v3");
  }

  testing::AssertionResult waitForReceivedColor(Rgb expectedColor) {
    Rgb color;
    const bool isReceived = engine.advanceUntil([&] {
      NDIlib_video_frame_v2_t video;
      while (NDIlib_recv_capture_v2(receiver.get(), &video, nullptr, nullptr, 0) ==
             NDIlib_frame_type_video) {
        color = readFirstPixel(video);
        NDIlib_recv_free_video_v2(receiver.get(), &video);
      }
      return isNearColor(expectedColor, 5).Matches(color);
    });
    return testing::AssertionResult(isReceived) << "The last color was " << color;
  }

  /** Returns the peak of the left channel of the sound that has arrived. */
  float receivePeak() {
    NDIlib_audio_frame_v2_t audio;
    float peak = 0;
    while (NDIlib_recv_capture_v2(receiver.get(), nullptr, &audio, nullptr, 0) ==
           NDIlib_frame_type_audio) {
      peak = std::max(peak, *std::max_element(audio.p_data, audio.p_data + audio.no_samples));
      NDIlib_recv_free_audio_v2(receiver.get(), &audio);
    }
    return peak;
  }

  struct FrameTimes {
    int64_t timecode = 0;
    int64_t timestamp = 0;
  };

  /** Returns how much later than the sound of its frame period each received picture is marked. */
  std::vector<FrameTimes> measurePictureDelays() {
    std::vector<FrameTimes> soundTimes;
    std::vector<FrameTimes> pictureTimes;
    std::vector<FrameTimes> delays;
    engine.advanceUntil([&] {
      NDIlib_audio_frame_v2_t audio;
      while (NDIlib_recv_capture_v2(receiver.get(), nullptr, &audio, nullptr, 0) ==
             NDIlib_frame_type_audio) {
        soundTimes.push_back({audio.timecode, audio.timestamp});
        NDIlib_recv_free_audio_v2(receiver.get(), &audio);
      }
      NDIlib_video_frame_v2_t video;
      while (NDIlib_recv_capture_v2(receiver.get(), &video, nullptr, nullptr, 0) ==
             NDIlib_frame_type_video) {
        pictureTimes.push_back({video.timecode, video.timestamp});
        NDIlib_recv_free_video_v2(receiver.get(), &video);
      }
      return std::min(soundTimes.size(), pictureTimes.size()) >= 30;
    });
    for (const auto& picture : pictureTimes) {
      for (const auto& sound : soundTimes) {
        if (std::abs(picture.timecode - sound.timecode) < kNdiTicksPerSecond / 60) {
          delays.push_back(
              {picture.timecode - sound.timecode, picture.timestamp - sound.timestamp});
        }
      }
    }
    return delays;
  }

  NdiHandle<NDIlib_recv_instance_t> receiver;
};

TEST_F(NdiOutputTest, SendsItsFeed) {
  engine.sendCommand(createNdiOutputCommand("program", "full"));
  EXPECT_TRUE(waitForReceivedColor(kRed));
}

TEST_F(NdiOutputTest, ChangesItsFeedWhileItRuns) {
  engine.sendCommand(createNdiOutputCommand("program", "full"));
  ASSERT_TRUE(waitForReceivedColor(kRed));
  engine.sendCommand({{"type", "setNdiOutputFeed"}, {"runId", "run"}, {"feed", "preview"}});
  EXPECT_TRUE(waitForReceivedColor(kBlue));
}

TEST_F(NdiOutputTest, SendsTheMasterMix) {
  const TestMedia media;
  auto clip = createMediaSource(
      "clip",
      media.generateFile(
          "tone.mov",
          "-f lavfi -i color=red:64x36:d=2 -f lavfi -i sine=1000:d=2:r=48000 -c:a pcm_s16le"));
  clip["loop"] = true;
  engine.showSources({clip});
  engine.sendCommand(createMediaCommand("clip", "play"));
  engine.sendCommand(createUnityMixCommand("clip"));
  engine.sendCommand(createNdiOutputCommand("program", "full"));
  EXPECT_TRUE(engine.advanceUntil([&] { return std::abs(receivePeak() - 0.125) < 0.002; }));
}

TEST_F(NdiOutputTest, DelaysPicturesByTheLatencyOfTheMixer) {
  const int64_t latencyTicks = convertSamplesToNdiTicks(AudioMixer::kLatencySampleCount);
  engine.sendCommand(createNdiOutputCommand("program", "full"));
  const auto delays = measurePictureDelays();
  ASSERT_FALSE(delays.empty());
  EXPECT_THAT(delays, testing::Each(testing::Field(&FrameTimes::timecode, latencyTicks)));
  EXPECT_THAT(delays,
              testing::Contains(testing::Field(&FrameTimes::timestamp, testing::Ge(latencyTicks))));
}

TEST_F(NdiOutputTest, SaysThatTheStandardSdkSendsFullBandwidthInPlaceOfHx3) {
  engine.sendCommand(createNdiOutputCommand("program", "hx3"));
  EXPECT_TRUE(
      waitForLatestEvent({{"type", "ndiOutputStatus"}, {"status", "live"}, {"mode", "full"}}));
}

TEST_F(NdiOutputTest, RestartsAtOnceUnderTheSameName) {
  engine.sendCommand(createNdiOutputCommand("program", "full"));
  ASSERT_TRUE(waitForReceivedColor(kRed));
  engine.sendCommand({{"type", "stopNdiOutput"}, {"runId", "run"}});
  engine.sendCommand(createNdiOutputCommand("preview", "full", "second"));
  EXPECT_TRUE(waitForReceivedColor(kBlue));
}

TEST_F(NdiOutputTest, FailsASecondOutputWithTheSameName) {
  engine.sendCommand(createNdiOutputCommand("program", "full"));
  ASSERT_TRUE(waitForLatestEvent({{"type", "ndiOutputStatus"}, {"status", "live"}}));
  engine.sendCommand(createNdiOutputCommand("preview", "full", "second"));
  EXPECT_TRUE(waitForLatestEvent({{"type", "ndiOutputStatus"}, {"errorCode", "senderFailed"}}));
}

}  // namespace takedeck::test

#endif
