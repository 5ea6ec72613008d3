export * from './AppearanceProvider';
export * from './PlatformContext';
export * from './ReducedMotionProvider';
export * from './ScreenBannerContext';
