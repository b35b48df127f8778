import {
  applyUploadCallable,
  discardUploadCallable,
  PARSE_TIMEOUT_SECONDS,
  parseUploadCallable,
} from '@cuelight/domain';
import { serveCallable, type FunctionExports } from '../common/callables';
import { applyUpload } from './applyUpload';
import { discardUpload } from './discardUpload';
import { parseUpload } from './parseUpload';

export function createUploadFunctions(): FunctionExports {
  return {
    // One parse can use most of an instance's memory and all of its CPU.
    ...serveCallable(parseUploadCallable, parseUpload, {
      memory: '2GiB',
      // OCR runs on two threads.
      cpu: 2,
      concurrency: 1,
      timeoutSeconds: PARSE_TIMEOUT_SECONDS,
    }),
    ...serveCallable(applyUploadCallable, applyUpload),
    ...serveCallable(discardUploadCallable, discardUpload),
  };
}
