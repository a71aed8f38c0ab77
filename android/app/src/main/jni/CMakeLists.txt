cmake_minimum_required(VERSION 3.22)

get_filename_component(REPOSITORY_DIR ${CMAKE_CURRENT_LIST_DIR}/../../../../.. ABSOLUTE)

# vcpkg's toolchain installs engine/vcpkg.json, and loads the NDK's toolchain that Gradle chose.
if(NOT EXISTS "${VCPKG_ROOT}/scripts/buildsystems/vcpkg.cmake")
  message(FATAL_ERROR "VCPKG_ROOT must be a clone of vcpkg, received '${VCPKG_ROOT}'")
endif()
if(NOT ANDROID_ABI STREQUAL "arm64-v8a")
  message(FATAL_ERROR "ANDROID_ABI must be arm64-v8a, received '${ANDROID_ABI}'")
endif()
set(VCPKG_TARGET_TRIPLET arm64-android)
set(VCPKG_OVERLAY_TRIPLETS ${REPOSITORY_DIR}/android/vcpkg-triplets CACHE STRING "")
set(ENV{ANDROID_NDK_HOME} ${ANDROID_NDK})
set(VCPKG_MANIFEST_DIR ${REPOSITORY_DIR}/engine CACHE PATH "")
set(VCPKG_CHAINLOAD_TOOLCHAIN_FILE ${ANDROID_NDK}/build/cmake/android.toolchain.cmake)
set(CMAKE_TOOLCHAIN_FILE ${VCPKG_ROOT}/scripts/buildsystems/vcpkg.cmake)

# React Native loads the library by this name, and builds it from every .cpp file beside this one.
project(appmodules)
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

add_subdirectory(${REPOSITORY_DIR}/engine engine)
# An unoptimized mixer cannot keep up with real time, so debug builds are optimized too.
target_compile_options(takedeck-engine PRIVATE -O2)

file(GLOB ENGINE_MODULE_SOURCES CONFIGURE_DEPENDS ${REPOSITORY_DIR}/engine/react-native/*.cpp)
target_sources(appmodules PRIVATE ${ENGINE_MODULE_SOURCES})
target_include_directories(appmodules PRIVATE ${REPOSITORY_DIR}/engine/react-native)
target_link_libraries(appmodules takedeck-engine android)
# FFmpeg's assembly code addresses its tables directly, which a shared library otherwise forbids.
target_link_options(appmodules PRIVATE -Wl,-Bsymbolic)

add_subdirectory(${REPOSITORY_DIR}/android/camera camera)
