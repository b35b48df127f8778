import { XMLValidator } from 'fast-xml-parser';
import { listFiles, readText } from './mobileFiles';

const MARKUP_PATTERN = /\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme|json)$/;

export function checkMarkup(): string[] {
  const files = [...listFiles('ios', MARKUP_PATTERN), ...listFiles('android', MARKUP_PATTERN)];
  return files.flatMap((file) => {
    const findError = file.endsWith('.json') ? findJsonError : findXmlError;
    const error = findError(readText(file));
    return error === null ? [] : [`${file}: ${error}`];
  });
}

function findXmlError(text: string): string | null {
  const result = XMLValidator.validate(text);
  return result === true ? null : `line ${result.err.line}: ${result.err.msg}`;
}

function findJsonError(text: string): string | null {
  try {
    JSON.parse(text);
    return null;
  } catch (error) {
    return String(error);
  }
}
