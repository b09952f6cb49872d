/** A browser holds a temporary picture in memory for as long as its address lasts. */
export const discardPicture = (uri) => URL.revokeObjectURL(uri);

/** Nothing else of ours is left behind in a browser. */
export function clearTemporaryFiles() {}
