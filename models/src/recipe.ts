/** How to produce one file of `models/dist` from npm dependencies. */
export interface ModelRecipe {
  fileName: string;
  buildModel: () => Promise<Uint8Array>;
}
