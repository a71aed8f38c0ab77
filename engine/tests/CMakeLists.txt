if(CMAKE_UNITY_BUILD AND CMAKE_CXX_COMPILER_ID STREQUAL GNU)
  # In a unity build GCC takes each test file for a header.
  add_compile_options(-Wno-subobject-linkage)
endif()
if(NOT TAKEDECK_SANITIZERS)
  add_compile_options(-O1)
endif()

file(GLOB SUPPORT_SOURCES CONFIGURE_DEPENDS support/*.cpp)
add_library(takedeck-test-support STATIC ${SUPPORT_SOURCES})
target_include_directories(takedeck-test-support PUBLIC .)
target_link_libraries(takedeck-test-support PUBLIC takedeck-engine GTest::gmock GTest::gtest_main)
target_compile_definitions(takedeck-test-support PUBLIC
  FIXTURE_DIRECTORY="${CMAKE_CURRENT_SOURCE_DIR}/fixtures")

# One executable per area, so that a change rebuilds and reruns only its own tests.
foreach(AREA protocol source video audio output live ndi concurrency)
  file(GLOB AREA_SOURCES CONFIGURE_DEPENDS ${AREA}/*.cpp)
  add_executable(${AREA}-tests ${AREA_SOURCES})
  target_link_libraries(${AREA}-tests PRIVATE takedeck-test-support)
  add_test(NAME ${AREA} COMMAND ${AREA}-tests --gtest_brief=1)
endforeach()
target_sources(output-tests PRIVATE ../react-native/AtomicFile.cpp)

if(NDI_SDK_DIR)
  file(GLOB NDI_SDK_TEST_SOURCES CONFIGURE_DEPENDS ndi/sdk/*.cpp)
  add_executable(ndi-sdk-tests ${NDI_SDK_TEST_SOURCES})
  target_link_libraries(ndi-sdk-tests PRIVATE takedeck-test-support ndi-sdk)
  add_test(NAME ndi-sdk
    COMMAND ${CMAKE_CURRENT_SOURCE_DIR}/ndi/sdk/run-isolated $<TARGET_FILE:ndi-sdk-tests>)

  add_executable(ndi-test-camera ndi/sdk/camera/main.cpp ndi/sdk/TestCamera.cpp)
  target_link_libraries(ndi-test-camera PRIVATE takedeck-test-support ndi-sdk)
endif()

# These benchmarks build their commands as the tests do.
foreach(BENCHMARK_NAME cut-latency pipeline-cpu soak)
  target_link_libraries(${BENCHMARK_NAME} PRIVATE takedeck-test-support)
endforeach()
