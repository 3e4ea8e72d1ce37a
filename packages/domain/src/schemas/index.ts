export * from './account';
export * from './fields';
export * from './offer';
export * from './quote';
export * from './report';
export * from './request';
export * from './wallet';
