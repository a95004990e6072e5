declare module '*.mp3' {
  /** Metro gives an asset id on phones and an address on the web. */
  const source: number | string;
  export default source;
}
