import { useDispatch, useSelector } from 'react-redux';
import {
  Avatar,
  Button,
  confirmAction,
  Header,
  ListCard,
  ListRow,
  Screen,
  SectionHeading,
  SegmentedControl,
} from '../../Control';
import { formatChangeCount } from '../../Core/changeDescription';
import { addEmailBreaks } from '../../Core/text';
import {
  savePreference,
  selectAppearance,
} from '../../Redux/Preferences/preferences';
import { selectCurrentMember } from '../../Redux/Records/recordSelectors';
import { signOut } from '../../Redux/Session/sessionThunks';
import { selectUnsentCount } from '../../Redux/Sync/syncSelectors';
import { ROUTES } from '../../routeNames';
import SyncStatusRow from '../Sync/SyncStatusRow';
import BusinessSection from './Page/BusinessSection';

const ROLE_NAMES = { owner: 'Owner', admin: 'Admin', technician: 'Technician' };

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const confirmSignOut = unsentCount =>
  confirmAction({
    title: `${formatChangeCount(unsentCount)} not synced yet`,
    message:
      "Your team won't see this work until you sign in on this phone again.",
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    destructive: true,
  });

const SettingsScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const member = useSelector(selectCurrentMember);
  const appearance = useSelector(selectAppearance);
  const unsentCount = useSelector(selectUnsentCount);

  const handleSignOut = async () => {
    if (unsentCount === 0 || (await confirmSignOut(unsentCount))) {
      await dispatch(signOut());
    }
  };

  return (
    <Screen header={<Header title="Settings" />}>
      <ListCard>
        <ListRow
          leading={<Avatar name={member.name} />}
          title={member.name}
          subtitle={addEmailBreaks(member.email)}
        />
        {Boolean(member.phone) && (
          <ListRow title="Phone" titleVariant="body" value={member.phone} />
        )}
        <ListRow
          title="Role"
          titleVariant="body"
          value={ROLE_NAMES[member.role]}
        />
      </ListCard>
      <SectionHeading title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={value => dispatch(savePreference('appearance', value))}
      />
      <BusinessSection member={member} />
      <SectionHeading title="This phone" />
      <ListCard>
        <SyncStatusRow
          onPress={() => navigation.navigate(ROUTES.SYNC_REVIEW)}
        />
      </ListCard>
      <Button
        variant="danger"
        icon="logout"
        label="Sign out"
        onPress={handleSignOut}
      />
    </Screen>
  );
};

export default SettingsScreen;
