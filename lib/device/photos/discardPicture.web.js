/** A browser holds a temporary picture in memory for as long as its address lasts. */
export const discardPicture = (uri) => URL.revokeObjectURL(uri);
