declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}

declare module '*.min.mjs' {
  const assetId: number;
  export default assetId;
}
