import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { usePlatform } from '../../Context';
import {
  Button,
  Card,
  confirmAction,
  GroupedList,
  Notice,
  Screen,
  TabHeader,
} from '../../Control';
import {
  formatChangeCount,
  formatDescriptions,
} from '../../Core/changeDescription';
import { selectUnsentReport } from '../../Redux/Session/sessionSelectors';
import { dismissUnsentReport } from '../../Redux/Session/sessionThunks';
import { SPACING } from '../../Themes';
import ChangeSummary from './Items/ChangeSummary';
import { useAction } from '../../Hooks/useAction';

const SHARE_TITLE = 'Tallyvan changes that were not synced';

/** Lists the changes of a member who was made inactive before they were sent, to be shared with the office. */
const InactiveScreen = () => {
  const dispatch = useDispatch();
  const runAction = useAction();
  const { fileSharer } = usePlatform();
  const descriptions = useSelector(selectUnsentReport) ?? [];

  const shareChanges = () =>
    runAction(() =>
      fileSharer.shareText({
        title: SHARE_TITLE,
        message: `${SHARE_TITLE}\n\n${formatDescriptions(descriptions)}`,
      }),
    );

  const sharePhoto = name =>
    runAction(() =>
      fileSharer.shareFile({ name, mimeType: 'image/*', title: SHARE_TITLE }),
    );

  const handleClose = async () => {
    const isConfirmed = await confirmAction({
      title: 'Close this list?',
      message:
        'The changes stay on this phone, but they sync only if your account is made active again.',
      confirmLabel: 'Close list',
    });
    if (isConfirmed) {
      dispatch(dismissUnsentReport());
    }
  };

  const renderItem = description => (
    <Card>
      <ChangeSummary description={description} />
      {Boolean(description.fileName) && (
        <Button
          size="small"
          variant="secondary"
          label="Share photo"
          onPress={() => sharePhoto(description.fileName)}
        />
      )}
    </Card>
  );

  return (
    <Screen
      scrollable={false}
      header={<TabHeader title="Signed out" />}
      footer={
        <>
          <Button variant="secondary" label="Close" onPress={handleClose} />
          <Button icon="share-variant" label="Share" onPress={shareChanges} />
        </>
      }
    >
      <GroupedList
        separateCards
        data={descriptions}
        renderItem={renderItem}
        ListHeaderComponent={
          <Notice
            tone="warning"
            title="Your account is no longer active"
            message={`${formatChangeCount(descriptions.length)} on this phone never reached the office. Share this list with them so that nothing is lost.`}
            style={styles.notice}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
});

export default InactiveScreen;
