export default () => global.previewStack.stop();
