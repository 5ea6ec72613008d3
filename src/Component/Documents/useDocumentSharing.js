import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  fetchDocumentPdf,
  shareClientPageLink,
  shareDocument,
} from '../../Redux/Documents/documentThunks';
import { useAction } from '../../Hooks/useAction';

const SLOW_FETCH_MS = 1000;

const getShareNotice = pdf => {
  if (!pdf) {
    return {
      tone: 'info',
      message:
        'The PDF needs a connection, so this was a text summary. Share again for the PDF.',
    };
  }
  return (
    pdf.missingGlyphCount > 0 && {
      tone: 'warning',
      message:
        "Some characters can't be printed and show as boxes in the PDF. Ask your administrator to add a font for them.",
    }
  );
};

/** Shares an invoice or estimate as a PDF, or as text when the PDF cannot be fetched. */
export const useDocumentSharing = (documentType, document) => {
  const navigation = useNavigation();
  const runAction = useAction();
  const [isPreparing, setIsPreparing] = useState(false);
  const [notice, setNotice] = useState(null);

  const shareFetchedPdf = async pdf => {
    // The user can leave while a slow download runs.
    if (navigation.isFocused()) {
      setNotice(getShareNotice(pdf) || null);
      await runAction(shareDocument(documentType, document.id, pdf?.fileName));
    }
  };

  // On a weak signal the fetch can take a minute, so the user may give it up for the text.
  const fetchPdfOrSkip = dispatch =>
    new Promise((resolve, reject) => {
      const timeoutId = setTimeout(
        () =>
          setNotice({
            tone: 'info',
            message: 'Getting the PDF…',
            actionLabel: 'Share text instead',
            onAction: () => resolve(null),
          }),
        SLOW_FETCH_MS,
      );
      dispatch(fetchDocumentPdf(documentType, document.id))
        .finally(() => clearTimeout(timeoutId))
        .then(resolve, reject);
    }).finally(() => {
      setIsPreparing(false);
      setNotice(null);
    });

  const sharePdf = async () => {
    if (!isPreparing) {
      setIsPreparing(true);
      await runAction(fetchPdfOrSkip, shareFetchedPdf);
    }
  };

  const shareLink = () =>
    runAction(shareClientPageLink(documentType, document));

  return {
    sharePdf,
    isPreparing,
    /** Notice props, or null. A toast would be hidden by the share sheet. */
    notice,
    menuItems: [
      {
        icon: 'file-pdf-box',
        label: document.status === 'draft' ? 'Share draft PDF' : 'Share PDF',
        onPress: sharePdf,
      },
      Boolean(document.publicToken) && {
        icon: 'link-variant',
        label: 'Share link',
        description:
          documentType === 'estimate'
            ? 'A page where the client approves or declines'
            : 'A page with the balance and how to pay',
        onPress: shareLink,
      },
    ],
  };
};
