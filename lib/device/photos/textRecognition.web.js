// scripts/build-web.js puts these files in the build. The defaults name a CDN.
const FILES = `${process.env.EXPO_BASE_URL ?? ''}/ocr`;
const OPTIONS = {
  workerPath: `${FILES}/worker.min.js`,
  corePath: `${FILES}/tesseract-core-simd-lstm.wasm.js`,
  langPath: FILES,
  workerBlobURL: false,
  cacheMethod: 'none',
};

async function startWorker() {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  const worker = await new Promise((resolve, reject) => {
    // A failed download reaches only errorHandler, and never settles the promise.
    const options = { ...OPTIONS, errorHandler: reject };
    createWorker('eng', OEM.LSTM_ONLY, options).then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    // Sauvola's local threshold, since the default loses text in a shadow.
    thresholding_method: '2',
    debug_file: '/dev/null',
  });
  return worker;
}

let starting;

/** The browser twin of textRecognition.js. The engine loads at the first scan. */
export async function recognizeLines(uri) {
  starting ??= startWorker();
  starting.catch(() => (starting = null));
  const { data } = await (await starting).recognize(uri, { rotateAuto: true });
  return data.text.split('\n');
}
