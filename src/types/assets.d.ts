/** Metro turns the file into an asset. */
declare module "*.wasm" {
  const asset: number | string;
  export default asset;
}

declare module "*.ttf" {
  const asset: number;
  export default asset;
}
