cmake_minimum_required(VERSION 3.22)
project(TakedeckEngine LANGUAGES CXX)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)
set(CMAKE_EXPORT_COMPILE_COMMANDS ON)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)
if(NOT CMAKE_BUILD_TYPE)
  set(CMAKE_BUILD_TYPE Release)
endif()

set(TAKEDECK_SANITIZERS "" CACHE STRING "Value for -fsanitize, such as address,undefined")
if(TAKEDECK_SANITIZERS)
  add_compile_options(-fsanitize=${TAKEDECK_SANITIZERS} -fno-sanitize-recover=all -g1)
  add_link_options(-fsanitize=${TAKEDECK_SANITIZERS})
endif()
add_compile_options(-Wall -Wextra -Wno-missing-field-initializers)

find_package(Threads REQUIRED)
find_package(PkgConfig REQUIRED)
find_package(glm REQUIRED)
find_package(nlohmann_json REQUIRED)
pkg_check_modules(FFMPEG REQUIRED IMPORTED_TARGET libavcodec libavformat libavutil libswresample libswscale)
pkg_check_modules(EBUR128 REQUIRED IMPORTED_TARGET libebur128)
# FFmpeg reports no link statistics, so the listener for phones calls libsrt itself.
pkg_check_modules(SRT REQUIRED IMPORTED_TARGET srt)

add_library(takedeck-gles INTERFACE)
if(ANDROID)
  target_link_libraries(takedeck-gles INTERFACE EGL GLESv3)
elseif(IOS)
  target_link_libraries(takedeck-gles INTERFACE "-framework OpenGLES")
else()
  pkg_check_modules(GLES REQUIRED IMPORTED_TARGET egl glesv2)
  target_link_libraries(takedeck-gles INTERFACE PkgConfig::GLES)
endif()

file(GLOB_RECURSE ENGINE_SOURCES CONFIGURE_DEPENDS src/*.cpp)
list(FILTER ENGINE_SOURCES EXCLUDE REGEX "/src/ndi/sdk/")
if(IOS)
  list(FILTER ENGINE_SOURCES EXCLUDE REGEX "/src/video/Egl")
endif()
add_library(takedeck-engine STATIC ${ENGINE_SOURCES})
target_include_directories(takedeck-engine PUBLIC src)
target_link_libraries(takedeck-engine PUBLIC
  PkgConfig::EBUR128 PkgConfig::FFMPEG PkgConfig::SRT takedeck-gles
  glm::glm nlohmann_json::nlohmann_json Threads::Threads)

# Only this library depends on the NDI settings, so changing them rebuilds nothing else.
set(NDI_SDK_DIR "" CACHE PATH "The NDI SDK, with include/ and lib/. Without it NDI is unavailable")
option(TAKEDECK_ADVANCED_NDI "NDI_SDK_DIR is the Advanced SDK, which passes HX3 through" OFF)
set(NDI_VENDOR_NAME "" CACHE STRING "The licensee's name, for the Advanced SDK")
set(NDI_VENDOR_ID "" CACHE STRING "The licensee's vendor ID, for the Advanced SDK")

file(GLOB NDI_SDK_SOURCES CONFIGURE_DEPENDS src/ndi/sdk/*.cpp)
add_library(takedeck-ndi-sdk STATIC ${NDI_SDK_SOURCES})
target_include_directories(takedeck-ndi-sdk PRIVATE src)
target_link_libraries(takedeck-ndi-sdk PRIVATE PkgConfig::FFMPEG)
target_link_libraries(takedeck-engine PRIVATE takedeck-ndi-sdk)
if(NDI_SDK_DIR)
  set(NDI_LIBRARY_NAMES ndi ndi_ios)
  if(TAKEDECK_ADVANCED_NDI)
    set(NDI_LIBRARY_NAMES ndi_advanced ndi_advanced_ios)
    target_compile_definitions(takedeck-ndi-sdk PRIVATE TAKEDECK_HAS_ADVANCED_NDI
      TAKEDECK_NDI_VENDOR_NAME="${NDI_VENDOR_NAME}" TAKEDECK_NDI_VENDOR_ID="${NDI_VENDOR_ID}")
  endif()
  find_library(NDI_LIBRARY NAMES ${NDI_LIBRARY_NAMES} PATHS ${NDI_SDK_DIR}/lib
    PATH_SUFFIXES iOS ${ANDROID_ABI} ${CMAKE_LIBRARY_ARCHITECTURE}
    REQUIRED NO_CACHE NO_DEFAULT_PATH NO_CMAKE_FIND_ROOT_PATH)
  add_library(ndi-sdk INTERFACE)
  target_include_directories(ndi-sdk SYSTEM INTERFACE ${NDI_SDK_DIR}/include)
  target_compile_definitions(ndi-sdk INTERFACE TAKEDECK_HAS_NDI)
  target_link_libraries(ndi-sdk INTERFACE ${NDI_LIBRARY})
  target_link_libraries(takedeck-ndi-sdk PRIVATE ndi-sdk)
else()
  message(STATUS "NDI is unavailable: NDI_SDK_DIR is not set")
endif()

# The device apps link only the libraries above.
if(ANDROID OR IOS)
  return()
endif()

file(GLOB HOST_SOURCES CONFIGURE_DEPENDS host/*.cpp)
add_executable(takedeck-host ${HOST_SOURCES})
target_link_libraries(takedeck-host PRIVATE takedeck-engine)

# Each file in benchmarks/ is a program that `npm run bench` builds by name.
file(GLOB BENCHMARK_SOURCES CONFIGURE_DEPENDS benchmarks/*.cpp)
foreach(BENCHMARK_SOURCE ${BENCHMARK_SOURCES})
  get_filename_component(BENCHMARK_NAME ${BENCHMARK_SOURCE} NAME_WE)
  add_executable(${BENCHMARK_NAME} EXCLUDE_FROM_ALL ${BENCHMARK_SOURCE})
  target_link_libraries(${BENCHMARK_NAME} PRIVATE takedeck-engine)
endforeach()

find_package(GTest)
if(GTest_FOUND)
  enable_testing()
  add_subdirectory(tests)
endif()
