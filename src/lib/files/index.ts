export * from './conflicts.ts';
export * from './contents.ts';
export * from './directories.ts';
export * from './file-types.ts';
export * from './names.ts';
export * from './paths.ts';
export * from './reports.ts';
export * from './sort-by-name.ts';
