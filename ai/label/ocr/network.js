import ort from 'onnxruntime-node';

/** Returns `run(pixels, paddedWidth)`. `means` and `deviations` scale blue, green and red as the network wants. */
export async function loadNetwork(path, { means, deviations }) {
  const session = await ort.InferenceSession.create(path, {
    // On inputs this small, threads mostly wait for each other, and far longer on a busy machine.
    intraOpNumThreads: 1,
    // Every input has another shape, so memory patterns would only pile up.
    enableMemPattern: false,
    logSeverityLevel: 3,
  });
  return async ({ width, height, data }, paddedWidth = width) => {
    const planes = new Float32Array(3 * height * paddedWidth);
    for (let c = 0; c < 3; c++) {
      for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
          planes[(c * height + y) * paddedWidth + x] =
            (data[(y * width + x) * 3 + 2 - c] / 255 - means[c]) / deviations[c];
        }
      }
    }
    const input = new ort.Tensor('float32', planes, [1, 3, height, paddedWidth]);
    return (await session.run({ [session.inputNames[0]]: input }))[session.outputNames[0]];
  };
}
