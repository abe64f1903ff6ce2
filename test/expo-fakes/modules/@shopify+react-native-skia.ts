/** No test of the phone adapters draws. The unit tests draw with CanvasKit, Skia's WebAssembly build. */
export const Skia = {};
