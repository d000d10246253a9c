export * from './account';
export * from './auth';
export * from './catalogue';
export * from './errors';
export * from './identification';
export * from './legal';
export * from './products';
export * from './purchases';
