import { createHash } from 'node:crypto';
import { PDFDocument, PDFHexString } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  createSampleJpeg,
  createSamplePdf,
  createSampleWordFile,
} from '../../../dev/sampleFiles.js';
import { inspectFile } from '../../../functions/src/files/inspectFile.js';

const pdf = await createSamplePdf({ pageCount: 3 });
const jpeg = await createSampleJpeg();
const png = await sharp(jpeg).png().toBuffer();

const concatBytes = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));
const truncateBytes = (bytes) => bytes.subarray(0, Math.floor(bytes.length * 0.7));

async function editPdf(applyEdit) {
  const document = await PDFDocument.load(pdf);
  applyEdit(document);
  return Buffer.from(await document.save());
}

function addFilledField(document) {
  const field = document.getForm().createTextField('petitioner');
  field.setText('Mehta Traders');
  field.addToPage(document.getPage(0));
}

function addSignatureField(document) {
  const { context } = document;
  const signature = context.obj({
    Type: 'Sig',
    SubFilter: 'adbe.pkcs7.detached',
    ByteRange: [0, 10, 20, 10],
    Contents: PDFHexString.of('00'.repeat(64)),
  });
  const field = context.obj({ FT: 'Sig', T: PDFHexString.fromText('Advocate'), V: signature });
  document.getForm().acroForm.addField(context.register(field));
}

/** Overwrites the middle of a 12-page PDF, and with it several page objects, with zeros. */
async function createPdfWithLostPages() {
  const bytes = await createSamplePdf({ pageCount: 12 });
  return bytes.fill(0, Math.floor(bytes.length * 0.2), Math.floor(bytes.length * 0.4));
}

/** Inserts a whole JPEG as an APP1 segment, where cameras store the thumbnail. */
function embedThumbnail(image, thumbnail) {
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, 0]);
  segmentHeader.writeUInt16BE(thumbnail.length + 2, 2);
  return concatBytes(image.subarray(0, 2), segmentHeader, thumbnail, image.subarray(2));
}

test('returns the type, page count and SHA-256 of a PDF', async () => {
  expect(await inspectFile(pdf)).toEqual({
    mime: 'application/pdf',
    pageCount: 3,
    sha256: createHash('sha256').update(pdf).digest('hex'),
  });
});

test('counts the pages of a 1,500-page PDF', async () => {
  const { pageCount } = await inspectFile(await createSamplePdf({ pageCount: 1500 }));
  expect(pageCount).toBe(1500);
});

describe('accepts a PDF with', () => {
  const restrictions = { pageCount: 3, ownerPassword: 'owner', permissions: { modifying: false } };
  test.each([
    ['RC4 owner restrictions', () => createSamplePdf(restrictions)],
    [
      'AES-256 owner restrictions',
      () => createSamplePdf({ ...restrictions, pdfVersion: '1.7ext3' }),
    ],
    ['a filled form', () => editPdf(addFilledField)],
    ['a signature field', () => editPdf(addSignatureField)],
    ['a byte order mark', () => concatBytes('\uFEFF', pdf)],
    ['an HTTP header before it', () => concatBytes('Content-Type: application/pdf\r\n\r\n', pdf)],
    ['a web page after it', () => concatBytes(pdf, '<p>Page 1 2 objections</p>'.repeat(500))],
    ['zero padding after it', () => concatBytes(pdf, Buffer.alloc(8192))],
    ['no end-of-file marker', () => pdf.subarray(0, pdf.lastIndexOf('%%EOF'))],
  ])('%s', async (_description, createBytes) => {
    const result = await inspectFile(await createBytes());
    expect(result).toMatchObject({ mime: 'application/pdf', pageCount: 3 });
  });
});

describe('accepts as one page', () => {
  test.each([
    ['a baseline JPEG', 'image/jpeg', () => jpeg],
    ['a progressive JPEG', 'image/jpeg', () => sharp(jpeg).jpeg({ progressive: true }).toBuffer()],
    ['a CMYK JPEG', 'image/jpeg', () => sharp(jpeg).toColourspace('cmyk').jpeg().toBuffer()],
    ['a JPEG with a thumbnail', 'image/jpeg', () => embedThumbnail(jpeg, jpeg)],
    ['a JPEG with trailing data', 'image/jpeg', () => concatBytes(jpeg, 'MotionPhoto_Data')],
    ['a PNG', 'image/png', () => png],
  ])('%s', async (_description, mime, createBytes) => {
    expect(await inspectFile(await createBytes())).toMatchObject({ mime, pageCount: 1 });
  });
});

describe('refuses', () => {
  const password = { userPassword: 'secret' };
  test.each([
    ['an RC4 password', 'pdf_password_protected', () => createSamplePdf(password)],
    [
      'an AES-256 password',
      'pdf_password_protected',
      () => createSamplePdf({ ...password, pdfVersion: '1.7ext3' }),
    ],
    ['a PDF with lost pages', 'pdf_damaged', createPdfWithLostPages],
    ['a truncated PDF', 'pdf_damaged', () => truncateBytes(pdf)],
    ['a PDF truncated in a later revision', 'pdf_damaged', () => concatBytes(pdf, '40 0 obj\n<<')],
    ['a PDF without objects', 'pdf_damaged', () => concatBytes('%PDF-1.7\nstartxref\n0\n%%EOF')],
    ['a truncated JPEG', 'image_damaged', () => truncateBytes(jpeg)],
    [
      'a truncated JPEG with a whole thumbnail',
      'image_damaged',
      () => embedThumbnail(truncateBytes(jpeg), jpeg),
    ],
    ['a truncated PNG', 'image_damaged', () => truncateBytes(png)],
    ['a .docx file', 'file_is_word_document', createSampleWordFile],
    [
      'a .doc file',
      'file_is_word_document',
      () => concatBytes(Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(504)),
    ],
    ['an RTF file', 'file_is_word_document', () => concatBytes('{\\rtf1\\ansi Petition}')],
    [
      'a truncated ZIP archive',
      'file_type_unsupported',
      () => createSampleWordFile().subarray(0, 20),
    ],
    [
      'a saved web page',
      'file_type_unsupported',
      () => concatBytes('<html>Session expired</html>'),
    ],
    ['a TIFF scan', 'file_type_unsupported', () => sharp(jpeg).tiff().toBuffer()],
    [
      'a truncated TIFF scan',
      'file_type_unsupported',
      async () => truncateBytes(await sharp(jpeg).tiff().toBuffer()),
    ],
  ])('%s with %s', async (_description, code, createBytes) => {
    await expect(inspectFile(await createBytes())).rejects.toMatchObject({ code });
  });

  test('a PDF where only images are allowed', async () => {
    await expect(inspectFile(pdf, { imagesOnly: true })).rejects.toMatchObject({
      code: 'file_not_image',
    });
  });
});
