// Metro turns these files into asset references for `Asset.fromModule`.
declare module '*.bin' {
  const asset: number;
  export default asset;
}

declare module '*.wasm' {
  const asset: number;
  export default asset;
}

declare module '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js';
