import { createJobCallable, deleteJobCallable } from '@cuelight/domain';
import { serveCallable, type FunctionExports } from '../common/callables';
import { createJob } from './createJob';
import { deleteJob } from './deleteJob';

export function createJobFunctions(): FunctionExports {
  return {
    ...serveCallable(createJobCallable, createJob),
    ...serveCallable(deleteJobCallable, deleteJob),
  };
}
