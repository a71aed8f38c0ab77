import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** The left half is a slide, red and then green after a click or Right. The rest is transparent. */
const SLIDES_HTML = `<!doctype html>
  <div id="slide" style="position: fixed; inset: 0 50% 0 0; background: #f00; color: #fff;
    font: 96px sans-serif; padding: 120px">Slides</div>
  <script>
    const showNextSlide = () => (slide.style.background = '#0f0');
    addEventListener('click', showNextSlide);
    addEventListener('keydown', ({ key }) => key === 'ArrowRight' && showNextSlide());
  </script>`;

/** Serves one presentation on loopback. While `isFailing` is set, it answers 503. */
export async function startSlideServer() {
  const state = { isFailing: false };
  const server = createServer((_request, response) =>
    response
      .writeHead(state.isFailing ? 503 : 200, { 'content-type': 'text/html', connection: 'close' })
      .end(SLIDES_HTML),
  );
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return { state, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/slides` };
}
