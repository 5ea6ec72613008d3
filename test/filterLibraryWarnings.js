// These library components update on timers of their own, which no test can wrap in act().
const SELF_UPDATING_COMPONENT_PATTERN =
  /^(StackView|BottomTabView|VirtualizedList|ViewHolderCollection|ForwardRef\(FlashList\)|Animated\(\w+\))$/;

const filterConsole = (method, isIgnored) => {
  const log = console[method];
  console[method] = (...args) => isIgnored(...args) || log(...args);
};

filterConsole(
  'error',
  (message, componentName) =>
    String(message).includes('not wrapped in act') &&
    SELF_UPDATING_COMPONENT_PATTERN.test(componentName),
);

// @react-navigation/stack reads InteractionManager when it is imported.
filterConsole('warn', message =>
  String(message).startsWith('InteractionManager has been deprecated'),
);
