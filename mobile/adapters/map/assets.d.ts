// Metro resolves an asset import to its id in the asset registry.
declare module "*.pmtiles" {
  const assetId: number;
  export default assetId;
}

declare module "*.zip" {
  const assetId: number;
  export default assetId;
}
