// Metro turns each of these files into the number of a bundled asset.
declare module "*.png" {
  const asset: number;
  export default asset;
}
declare module "*.webp" {
  const asset: number;
  export default asset;
}
declare module "*.pmtiles" {
  const asset: number;
  export default asset;
}
declare module "*.pbf" {
  const asset: number;
  export default asset;
}
