export * from './createStyles';
export * from './palettes';
export * from './tokens';
