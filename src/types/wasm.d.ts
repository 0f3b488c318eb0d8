/** Metro turns the file into an asset. */
declare module "*.wasm" {
  const asset: number | string;
  export default asset;
}
