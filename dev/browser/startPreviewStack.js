import { buildProductionBundle } from '../preview/bundle';
import { startPreviewServer } from '../preview/previewServer';
import { startStack } from '../stack/startStack';

/** Returns the result of `startStack` with `previewUrl`, which serves a production bundle. */
export const startPreviewStack = async () => {
  const bundle = await buildProductionBundle();
  const stack = await startStack();
  const preview = await startPreviewServer({ apiUrl: stack.url, bundle });
  return {
    ...stack,
    previewUrl: preview.url,
    stop: async () => {
      preview.stop();
      await stack.stop();
    },
  };
};
