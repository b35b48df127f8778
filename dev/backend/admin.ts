import './emulatorEnvironment';

export { getAdminApp, getAdminAuth, getDatabase } from '../../functions/src/common/firebaseAdmin';
