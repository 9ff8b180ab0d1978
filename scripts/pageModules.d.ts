// What buildPage.ts lets the renderer page import besides code.

declare module '*.glsl' {
  const source: string;
  export default source;
}

declare module '*.ttf' {
  const dataUrl: string;
  export default dataUrl;
}

declare module 'inline-worker:*' {
  const bundledSource: string;
  export default bundledSource;
}
