import { startPreviewStack } from '../../../dev/browser/startPreviewStack';

export default async () => {
  global.previewStack = await startPreviewStack();
  // Test workers are separate processes and receive only the serialisable fields.
  process.env.PREVIEW_STACK = JSON.stringify(global.previewStack);
};
