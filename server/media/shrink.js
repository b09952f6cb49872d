import sharp from 'sharp';

// Each upload is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

/** An upright JPEG with no EXIF, and so no location. Null if the image is damaged. */
export const shrink = (bytes, edge) =>
  sharp(bytes)
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82, optimiseCoding: false })
    .toBuffer()
    .catch(() => null);
