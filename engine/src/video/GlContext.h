#pragma once

namespace takedeck {

/** An OpenGL ES 3 context. It is current on the thread that creates and destroys it. */
class GlContext {
 public:
  virtual ~GlContext() = default;
};

}  // namespace takedeck
