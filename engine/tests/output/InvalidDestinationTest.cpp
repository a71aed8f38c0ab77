#include "core/EngineError.h"
#include "output/ServerAddress.h"
#include "support/EngineHarness.h"

namespace takedeck::test {

namespace {

/** The empty label makes a lookup fail without a DNS query. */
const std::string kUnknownHost = "unknown..invalid";
const std::string kTextWithNul("abcdefghij\0k", 12);

Json createRtmpDestination(const std::string& urlSuffix, const std::string& streamKey = "key") {
  return {
      {"kind", "rtmp"}, {"url", "rtmp://" + kUnknownHost + urlSuffix}, {"streamKey", streamKey}};
}

Json createSrtDestination(const std::string& urlSuffix, const std::string& streamId = "",
                          const Json& passphrase = nullptr) {
  return {{"kind", "srt"},
          {"url", "srt://" + kUnknownHost + urlSuffix},
          {"streamId", streamId},
          {"passphrase", passphrase},
          {"latencyMs", 120}};
}

std::string getErrorCodeOfAttempt(const Json& destination) {
  EngineHarness engine;
  engine.sendCommand(createOutputCommand("run", destination));
  return engine.waitForEvent({{"type", "outputStatus"}}).value("errorCode", "");
}

}  // namespace

/** FFmpeg would connect to another port than the URL names, or send only a part of a secret. */
class InvalidDestinationTest : public testing::TestWithParam<Json> {};

TEST_P(InvalidDestinationTest, IsRefusedBeforeItsHostIsLookedUp) {
  EXPECT_EQ(getErrorCodeOfAttempt(GetParam()), "invalidDestination");
}

INSTANTIATE_TEST_SUITE_P(Ports, InvalidDestinationTest,
                         testing::Values(createRtmpDestination(":19x35/live"),
                                         createRtmpDestination(":-1936/live"),
                                         createRtmpDestination(":4294969231/live"),
                                         createSrtDestination(":9000,")));

INSTANTIATE_TEST_SUITE_P(Texts, InvalidDestinationTest,
                         testing::Values(createRtmpDestination("/" + kTextWithNul),
                                         createRtmpDestination("/live", kTextWithNul),
                                         createRtmpDestination("/live", std::string(65'536, 'a')),
                                         createSrtDestination(":9000", kTextWithNul),
                                         createSrtDestination(":9000", "", kTextWithNul)));

TEST(ValidDestinationTest, ReachesTheLookupOfItsHost) {
  EXPECT_EQ(getErrorCodeOfAttempt(createRtmpDestination(":1935/live")), "hostNotFound");
  EXPECT_EQ(getErrorCodeOfAttempt(createSrtDestination(":9000")), "hostNotFound");
}

TEST(ServerAddressTest, ReadsAnIpv6HostAfterCredentials) {
  EXPECT_EQ(parseServerAddress("rtmp://user:p@ss@[::1]:1935/live").formatAuthority(), "[::1]:1935");
}

TEST(ServerAddressTest, RefusesTextAfterAnIpv6Host) {
  EXPECT_THROW(parseServerAddress("rtmp://[::1]1936/live"), EngineError);
}

}  // namespace takedeck::test
