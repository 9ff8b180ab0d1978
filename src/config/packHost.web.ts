/** The browser build is served together with its packs. */
export const PACK_HOST = `${window.location.origin}/packs`;
