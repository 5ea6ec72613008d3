/** react-native-safe-area-context measures the padding of an element styled with env(safe-area-inset-*). */
export const setSafeAreaInsets = ({ top, bottom }) => {
  const style = document.createElement('style');
  style.textContent = `body > div[style*="safe-area-inset"] {
    padding: ${top}px 0 ${bottom}px !important;
  }`;
  document.head.append(style);
};
