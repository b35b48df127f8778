import { LIMITS } from '@cuelight/domain';

const USER_MESSAGES = {
  unsupportedType:
    'Cuelight can’t read this kind of file. Use a PDF, a photo, or a DOCX, XLSX, CSV or TXT file, or paste the text.',
  unsupportedEncoding:
    'This file isn’t plain UTF-8 text. Save it as UTF-8, or copy the text and paste it in.',
  mixedFiles: 'Only photos can be uploaded together. Upload one document at a time.',
  empty: 'There’s nothing in this file. Check that it’s the right one, or paste the text.',
  corrupt: 'This file is damaged and won’t open. Download it again, or ask for a new copy.',
  passwordProtected:
    'This file is locked with a password. Ask for an unlocked copy, or open it and upload a screenshot.',
  unreadable:
    'We couldn’t make out the text. Lay the page flat in good light, fill the frame and take the photo again.',
  notRunSheet:
    'We didn’t find a schedule here. Check that it’s the run sheet, with a time on each row, like “2:30pm Ceremony”.',
  tooManyBytes: `This upload is over the ${LIMITS.uploadBytes / 1024 / 1024} MB limit. Upload only the pages with the schedule.`,
  tooManyFiles: `You can upload up to ${LIMITS.imagesPerUpload} photos at once. Choose only the pages with the schedule.`,
  tooManyPages: `This PDF is over the ${LIMITS.pdfPages}-page limit. Upload only the pages with the schedule.`,
  tooManyScannedPages: `This scan is over the ${LIMITS.scannedPdfPages}-page limit. Upload only the pages with the schedule.`,
  tooManyPixels: `This photo is over the ${LIMITS.imagePixels / 1e6}-megapixel limit. Take it at a lower resolution, or upload a screenshot of it.`,
  tooManyCharacters: `This is over the limit of ${LIMITS.textCharacters.toLocaleString('en')} characters. Upload only the part with the schedule.`,
  tooManyItems: `This sheet is over the limit of ${LIMITS.itemsPerJob.toLocaleString('en')} items. Split it into more than one job.`,
  tooManyDays: `This sheet is over the limit of ${LIMITS.daysPerJob} days. Split it into more than one job.`,
};

export type RunSheetErrorReason = keyof typeof USER_MESSAGES;

/** A refusal that the input causes. Any other exception from the parser is a defect. */
export class RunSheetError extends Error {
  readonly reason: RunSheetErrorReason;
  /** Names the cause and what to try. */
  readonly userMessage: string;

  constructor(reason: RunSheetErrorReason, options?: ErrorOptions) {
    super(`The run sheet was refused with reason "${reason}".`, options);
    this.name = 'RunSheetError';
    this.reason = reason;
    this.userMessage = USER_MESSAGES[reason];
  }
}
