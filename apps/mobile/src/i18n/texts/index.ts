export * from './auth';
export * from './catalog';
export * from './common';
export * from './editor';
export * from './failures';
export * from './feed';
export * from './jobs';
export * from './quotes';
