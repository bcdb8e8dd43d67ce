import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { getFontPath, splitScriptRuns } from './scriptRuns.js';

export const COLORS = {
  navy: '#0B2253',
  text: '#0F172A',
  secondary: '#475569',
  border: '#E2E8F0',
  white: '#FFFFFF',
};

const A4_WIDTH = 595.28;
const MARGIN = 48;
const CONTENT_WIDTH = A4_WIDTH - 2 * MARGIN;
const HEADER_HEIGHT = 92;
const FOOTER_HEIGHT = 64;
const LABEL_WIDTH = 140;
const AMOUNT_WIDTH = 110;
const BODY_SIZE = 10;
const ROW_GAP = 5;

/** Noto Sans's ascent, as a fraction of the font size. Every family is drawn on this baseline. */
const ASCENT_RATIO = 1.069;

function writeParagraph(pdf, text, options) {
  const {
    indent = 0,
    width = CONTENT_WIDTH - indent,
    size = BODY_SIZE,
    color = COLORS.text,
    isBold,
  } = options;
  const runs = splitScriptRuns(text);
  pdf.fontSize(size).fillColor(color);
  pdf.x = MARGIN + indent;
  runs.forEach(({ script, text: runText }, index) => {
    pdf.font(getFontPath({ script, isBold })).text(runText, {
      width,
      baseline: -size * ASCENT_RATIO,
      continued: index < runs.length - 1,
      // With `features`, PDFKit shapes a whole line at once, which keeps right-to-left word order.
      features: script === 'Arabic' ? [] : null,
    });
  });
}

/** Writes wrapped, left-aligned text in any mix of scripts, and moves `pdf.y` below it. */
export function writeText(pdf, text, options = {}) {
  text.split('\n').forEach((paragraph) => writeParagraph(pdf, paragraph, options));
}

/** Starts a new page unless `height` points fit on this one. */
export function reserveHeight(pdf, height) {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
}

export function drawRule(pdf) {
  pdf
    .moveTo(MARGIN, pdf.y)
    .lineTo(MARGIN + CONTENT_WIDTH, pdf.y)
    .stroke(COLORS.border);
  pdf.y += ROW_GAP + 2;
}

export function writeHeading(pdf, title) {
  pdf.y += 12;
  reserveHeight(pdf, 80);
  writeText(pdf, title, { size: 12, color: COLORS.navy, isBold: true });
  pdf.y += 3;
  drawRule(pdf);
}

/** Writes `label` with `value` beside it, or nothing when `value` is empty. */
export function writeField(pdf, label, value) {
  if (!value) return;
  pdf.font(getFontPath()).fontSize(BODY_SIZE);
  reserveHeight(pdf, pdf.heightOfString(value, { width: CONTENT_WIDTH - LABEL_WIDTH }));
  const top = pdf.y;
  writeText(pdf, label, { width: LABEL_WIDTH, color: COLORS.secondary });
  pdf.y = top;
  writeText(pdf, value, { indent: LABEL_WIDTH });
  pdf.y += ROW_GAP;
}

export function writeAmountRow(pdf, label, amountText, { isBold = false } = {}) {
  reserveHeight(pdf, 30);
  const top = pdf.y;
  writeText(pdf, label, { width: CONTENT_WIDTH - AMOUNT_WIDTH, isBold });
  pdf.font(getFontPath({ isBold })).fontSize(BODY_SIZE).fillColor(COLORS.text);
  pdf.text(amountText, MARGIN, top, { width: CONTENT_WIDTH, align: 'right' });
  pdf.y += ROW_GAP;
}

/** Fills the rest of the page with an image. */
export function drawFittedImage(pdf, bytes) {
  pdf.image(bytes, MARGIN, pdf.y, {
    fit: [CONTENT_WIDTH, pdf.page.maxY() - pdf.y],
    align: 'center',
  });
}

export function startPdf({ brand, title, createdAt }) {
  const pdf = new PDFDocument({
    size: 'A4',
    font: getFontPath(),
    bufferPages: true,
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: FOOTER_HEIGHT },
    info: { Title: title, Creator: 'Dasti', CreationDate: new Date(createdAt) },
  });
  pdf.rect(0, 0, A4_WIDTH, HEADER_HEIGHT).fill(COLORS.navy);
  pdf.y = 24;
  writeText(pdf, brand, { color: COLORS.white });
  writeText(pdf, title, { size: 20, color: COLORS.white, isBold: true });
  pdf.y = HEADER_HEIGHT + 20;
  return pdf;
}

/** Writes `getFooter(pageNumber)` on each page and resolves to the file's bytes. */
export function finishPdf(pdf, getFooter) {
  for (let pageIndex = 0; pageIndex < pdf.bufferedPageRange().count; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    // Text inside the bottom margin would start another page.
    pdf.page.margins.bottom = 0;
    pdf.y = pdf.page.height - FOOTER_HEIGHT + 20;
    writeText(pdf, getFooter(pageIndex + 1), { size: 8, color: COLORS.secondary });
  }
  pdf.end();
  return buffer(pdf);
}
