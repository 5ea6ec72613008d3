import Notice from '../Notice';

/** draft is the result of useFormDraft. */
const RestoredDraftNotice = ({ draft }) =>
  draft.draftState === 'restored' && (
    <Notice
      icon="history"
      message="We kept what you entered last time."
      actionLabel="Start over"
      onAction={draft.startOver}
    />
  );

export default RestoredDraftNotice;
