export { getDatabase } from '../../dev/backend/admin';
export * from '../../dev/seeds';
export * from './functions';
export * from './mail';
export * from './testClients';
export * from './waitUntil';
