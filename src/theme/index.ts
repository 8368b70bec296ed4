export * from './layout';
export * from './tokens';
export * from './useTheme';
