import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Fetches each page and writes it into a new iframe. That is the only way to
 * define ReactNativeWebView before the page's scripts run, as a phone does.
 */
export const WebView = ({
  source,
  style,
  onError,
  onHttpError,
  onLoadEnd,
  onMessage,
  onShouldStartLoadWithRequest,
}) => {
  const [request, setRequest] = useState({ url: source.uri });
  const [page, setPage] = useState(null);
  const [frame, setFrame] = useState(null);

  const loadPage = useEffectEvent(async ({ url, ...options }) => {
    if (onShouldStartLoadWithRequest?.({ url, isTopFrame: true }) === false) {
      return;
    }
    try {
      const response = await fetch(url, options);
      const html = await response.text();
      setPage(previous => ({
        index: (previous?.index ?? 0) + 1,
        url: response.url,
        html,
      }));
      if (!response.ok) {
        onHttpError?.({ nativeEvent: { url, statusCode: response.status } });
      }
    } catch (error) {
      onError?.({ nativeEvent: { url, description: error.message } });
    }
    onLoadEnd?.({ nativeEvent: { url } });
  });

  const postMessage = useEffectEvent(data =>
    onMessage({ nativeEvent: { data, url: page.url } }),
  );

  const writePage = useEffectEvent(({ contentDocument, contentWindow }) => {
    contentWindow.ReactNativeWebView = { postMessage };
    contentDocument.write(page.html);
    contentDocument.close();
    contentDocument.addEventListener('submit', event => {
      event.preventDefault();
      setRequest({
        url: new URL(event.target.getAttribute('action') ?? '', page.url).href,
        method: 'POST',
        body: new URLSearchParams(new FormData(event.target, event.submitter)),
      });
    });
    contentDocument.addEventListener('click', event => {
      const link = event.target.closest('a[href]');
      if (link) {
        event.preventDefault();
        setRequest({ url: new URL(link.getAttribute('href'), page.url).href });
      }
    });
  });

  useEffect(() => {
    loadPage(request);
  }, [request]);

  useEffect(() => {
    if (frame) {
      writePage(frame);
    }
  }, [frame]);

  return (
    <View style={[styles.container, style]}>
      {page && (
        <iframe
          key={page.index}
          ref={setFrame}
          title="Web page"
          style={FRAME_STYLE}
        />
      )}
    </View>
  );
};

const FRAME_STYLE = { flex: 1, border: 0 };

const styles = StyleSheet.create({ container: { flex: 1 } });
