import '../../dev/backend/emulatorEnvironment';
import { afterAll } from 'vitest';
import { runCleanups } from './cleanups';

afterAll(runCleanups);
