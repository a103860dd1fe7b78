const MEGABYTE = 1024 * 1024;

export const MAX_IMAGE_EDGE = 1600;
export const MAX_IMAGE_BYTES = 2 * MEGABYTE;
export const MAX_PDF_BYTES = 10 * MEGABYTE;

/** A confirmation that came as words is filed as words. Nothing else is stored as text. */
export const TEXT_MIME = 'text/plain; charset=utf-8';
export const PDF_MIME = 'application/pdf';
export const TOO_LARGE_HINT = 'This file is too large. A photo may be 2 MB and a PDF 10 MB.';
