export * from './PlatformContext';
export * from './ReducedMotionProvider';
export * from './ScreenBannerContext';
export * from './ThemeProvider';
export * from './WindowProvider';
