export * from './gates';
export * from './plan';
export * from './products';
