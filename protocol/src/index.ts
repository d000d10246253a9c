export * from './account';
export * from './auth';
export * from './errors';
export * from './legal';
export * from './products';
export * from './purchases';
