export * from './allocations';
export * from './attachment';
export * from './business';
export * from './catalog';
export * from './collections';
export * from './entry';
export { FORMAT_VERSION, MAX_NAME, MAX_NOTE, MAX_REFERENCE } from './fields';
export * from './inputs';
export * from './party';
