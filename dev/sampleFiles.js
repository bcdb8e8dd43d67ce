// Generates the files that the seed data and the tests upload.
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

/** `pdfOptions` are PDFKit's document options, such as `userPassword`. */
export function createSamplePdf({ pageCount = 1, text = 'Sample petition', ...pdfOptions } = {}) {
  const pdf = new PDFDocument({ size: 'A4', autoFirstPage: false, ...pdfOptions });
  pdf.info.Title = text;
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    pdf.addPage().fontSize(20).text(text, { align: 'center' });
    pdf.moveDown().fontSize(12).text(`Page ${pageNumber} of ${pageCount}`, { align: 'center' });
  }
  pdf.end();
  return buffer(pdf);
}

function renderJpeg(text) {
  const escapedText = text.replace(/[<&]/g, (character) => `&#${character.charCodeAt(0)};`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="520">
    <rect width="800" height="520" fill="#FDFBF3"/>
    <rect x="24" y="24" width="752" height="472" fill="none" stroke="#475569" stroke-width="3"/>
    <text x="400" y="110" font-family="sans-serif" font-size="36" text-anchor="middle">${escapedText}</text>
    <path d="M80 190h640M80 250h640M80 310h400M80 370h320" stroke="#CBD5E1" stroke-width="14"/>
    <circle cx="640" cy="385" r="70" fill="none" stroke="#173B8C" stroke-width="6"/>
  </svg>`;
  return sharp(Buffer.from(svg))
    .withExif({ IFD0: { ImageDescription: text } })
    .jpeg()
    .toBuffer();
}

const jpegsByText = new Map();

/**
 * `text` is drawn on the image and stored in its EXIF data, where a byte search can find it. Each
 * text is rendered once, so callers must not modify the bytes.
 */
export function createSampleJpeg({ text = 'Sample receipt' } = {}) {
  if (!jpegsByText.has(text)) jpegsByText.set(text, renderJpeg(text));
  return jpegsByText.get(text);
}

/** A PDF of exactly `sizeBytes`, padded after its end marker. */
export async function createSamplePdfOfSize(sizeBytes) {
  const pdf = await createSamplePdf();
  return Buffer.concat([pdf, Buffer.alloc(sizeBytes - pdf.length, '\n')]);
}

/** The first ZIP entry of a `.docx` file, which is what identifies the format. */
export function createSampleWordFile() {
  const name = '[Content_Types].xml';
  const content =
    '<Types><Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>';
  const header = Buffer.alloc(30);
  header.write('PK\x03\x04');
  header.writeUInt32LE(content.length, 18); // compressed size
  header.writeUInt32LE(content.length, 22); // uncompressed size
  header.writeUInt16LE(name.length, 26);
  return Buffer.concat([header, Buffer.from(name + content)]);
}
