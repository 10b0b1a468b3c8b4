/** The files that the build writes to `vendor/recognizer/`. */
export const ASSET_NAMES = {
  pageWorker: "pageWorker.js",
  inferenceWorker: "inferenceWorker.js",
  runtime: "runtime.wasm",
  detectionModel: "detection.onnx",
  recognitionModel: "recognition.onnx",
  fractionModel: "fraction-reader.onnx",
  dictionary: "dictionary.txt",
} as const
