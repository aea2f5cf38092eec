/** Metro resolves an imported font or image to an asset id. */
declare module '*.otf' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
