declare module '*.png' {
  /** The id of an image in Metro's asset registry. */
  const assetId: number;
  export default assetId;
}
