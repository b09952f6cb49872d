import sharp from 'sharp';

const FRAME = { width: 1280, height: 960 };

const CARD = `
  <rect x="160" y="200" width="960" height="550" rx="12" fill="#f7f4ec" />
  <g font-family="DejaVu Sans, Arial, sans-serif" fill="#1c2430">
    <text x="220" y="300" font-size="44" font-weight="bold" fill="#7a1f2b">ALDERWICK COLLEGE</text>
    <text x="220" y="430" font-size="52">Nora Pellham, M.Ed.</text>
    <text x="220" y="485" font-size="32">Assistant Director of Admission</text>
    <text x="220" y="590" font-size="30">Fax (802) 555-0199</text>
    <text x="220" y="640" font-size="30">Office (802) 555-0114</text>
    <text x="220" y="690" font-size="30">npellham@alderwick.example.edu</text>
  </g>`;

const LAWN = `
  <circle cx="400" cy="420" r="220" fill="#2f6b35" />
  <path d="M0 800 L500 600 L900 760 L1280 560 V960 H0Z" fill="#4c8a3f" />`;

/** A JPEG of something lying a little askew on a table. */
const photograph = (shapes, degrees) =>
  sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="${FRAME.width}" height="${FRAME.height}">
        <rect width="100%" height="100%" fill="#b9a88f" />
        <g transform="rotate(2 640 480)">${shapes}</g>
      </svg>`)
  )
    .rotate(degrees)
    .blur(0.8)
    .jpeg({ quality: 80 })
    .toBuffer();

/** An invented counselor's card, turned clockwise. */
export const cardPhoto = (degrees = 0) => photograph(CARD, degrees);

export const photoWithNoText = () => photograph(LAWN, 0);
