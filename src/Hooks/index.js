export * from './accessibility';
export * from './useBottomInset';
export * from './usePressGuard';
export * from './useScaledTextStyle';
