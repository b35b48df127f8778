import './emulatorEnvironment';

export { getAdminAuth, getDatabase } from '../../functions/src/common/firebaseAdmin';
