export * from './accessibility';
export * from './useBottomInset';
export * from './useIsNarrow';
export * from './usePressGuard';
export * from './useScaledTextStyle';
