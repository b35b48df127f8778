import {
  createShareLinkCallable,
  joinSharedJobCallable,
  leaveSharedJobCallable,
  previewSharedJobCallable,
  revokeShareLinkCallable,
  updateCrewProfileCallable,
} from '@cuelight/domain';
import { serveCallable, type FunctionExports } from '../common/callables';
import { readOwnedJob } from '../common/documents';
import type { FunctionServices } from '../FunctionServices';
import { createShareLink } from './createShareLink';
import { joinSharedJob, previewSharedJob } from './joinSharedJob';
import { serveSharePage } from './page/serveSharePage';
import { removeCrewMember } from './removeCrewMember';
import { revokeShareLink } from './revokeShareLink';
import { updateCrewProfile } from './updateCrewProfile';

export function createSharingFunctions(services: FunctionServices): FunctionExports {
  return {
    ...serveCallable(createShareLinkCallable, ({ jobId }, uid) => createShareLink(jobId, uid)),
    ...serveCallable(revokeShareLinkCallable, async ({ jobId }, uid) => {
      await revokeShareLink(await readOwnedJob(jobId, uid));
      return {};
    }),
    ...serveCallable(previewSharedJobCallable, ({ token }, uid) => previewSharedJob(token, uid)),
    ...serveCallable(joinSharedJobCallable, ({ token }, uid) => joinSharedJob(token, uid)),
    ...serveCallable(leaveSharedJobCallable, async ({ jobId }, uid) => {
      await removeCrewMember(jobId, uid);
      return {};
    }),
    ...serveCallable(updateCrewProfileCallable, async ({ jobId }, uid) => {
      await updateCrewProfile(jobId, uid);
      return {};
    }),
    sharePage: serveSharePage(services.sharing),
  };
}
