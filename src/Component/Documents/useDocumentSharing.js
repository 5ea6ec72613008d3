import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  fetchDocumentPdf,
  shareClientPageLink,
  shareDocument,
} from '../../Redux/Documents/documentThunks';
import { useAction } from '../../Hooks/useAction';

const getShareNotice = pdf => {
  if (!pdf) {
    return {
      tone: 'info',
      message:
        "The PDF isn't ready until this syncs, so here is a text summary.",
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

  const sharePdf = async () => {
    setIsPreparing(true);
    setNotice(null);
    await runAction(fetchDocumentPdf(documentType, document.id), async pdf => {
      setIsPreparing(false);
      // The user can leave while a slow download runs.
      if (navigation.isFocused()) {
        setNotice(getShareNotice(pdf) || null);
        await runAction(
          shareDocument(documentType, document.id, pdf?.fileName),
        );
      }
    });
    setIsPreparing(false);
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
