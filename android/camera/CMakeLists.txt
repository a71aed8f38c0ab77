# The C++ half of specs/EngineCameraOutput.nitro.ts. Nitrogen's script fixes the library's name and
# expects its output in ../nitrogen.
add_library(TakedeckCamera SHARED OnLoad.cpp)
target_compile_features(TakedeckCamera PRIVATE cxx_std_20)
include(../nitrogen/generated/android/TakedeckCamera+autolinking.cmake)

find_package(react-native-vision-camera REQUIRED CONFIG)
target_link_libraries(TakedeckCamera react-native-vision-camera::VisionCamera android log)
