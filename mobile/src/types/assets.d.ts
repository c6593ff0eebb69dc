declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.tflite' {
  const asset: number;
  export default asset;
}
