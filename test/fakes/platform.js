import { createElement } from 'react';
import { buildCardReader } from './cardReader';
import { buildFileSharer } from './fileSharer';
import { buildFileStore } from './fileStore';
import { buildLocation } from './location';
import { buildPhotoPicker } from './photoPicker';
import { buildSecureStore } from './secureStore';

/**
 * Renders a host element with the same props, so a screen test calls
 * fireEvent(screen.getByTestId('DateTimePicker'), 'confirm', date).
 */
const buildHostComponent = name => props =>
  createElement(name, { ...props, testID: name });

export const buildPlatform = overrides => ({
  defaultServerUrl: 'https://tallyvan.test',
  allowsInsecureServer: false,
  textScale: 1,
  cardReader: buildCardReader(),
  fileSharer: buildFileSharer(),
  fileStore: buildFileStore(),
  location: buildLocation(),
  photoPicker: buildPhotoPicker(),
  secureStore: buildSecureStore(),
  DateTimePicker: buildHostComponent('DateTimePicker'),
  WebView: buildHostComponent('WebView'),
  ...overrides,
});
